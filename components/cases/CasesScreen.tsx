import { type ReactNode, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CaseRow } from './CaseRow';
import { useCurrentTime } from './useCurrentTime';
import { SPACING } from '../../constants/spacing';
import { searchCases } from '../../services/domain/caseList';
import { formatCount } from '../../services/domain/numberFormat';
import type { SavedCase } from '../../services/domain/savedCase';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { selectIsStorageReady } from '../../services/store/persistence/storageSlice';
import { deleteCase } from '../../services/store/userData/caseThunks';
import {
  selectCasesByRecency,
  selectSettings,
} from '../../services/store/userData/userDataSelectors';
import { returnToCalculator } from '../shell/navigation';
import { Screen, screenContentStyle, ScrollScreen } from '../shell/Screen';
import { StorageBanner } from '../shell/StorageBanner';
import { Dialog } from '../ui/Dialog';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';
import { Footnote, SectionTitle } from '../ui/Section';

export function CasesScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const now = useCurrentTime();
  const cases = useAppSelector(selectCasesByRecency);
  const isStorageReady = useAppSelector(selectIsStorageReady);
  const { retentionDays } = useAppSelector(selectSettings);
  const [query, setQuery] = useState('');
  const [caseToDelete, setCaseToDelete] = useState<SavedCase | null>(null);
  const matches = useMemo(() => searchCases(cases, query), [cases, query]);

  if (cases.length === 0) {
    return (
      <ScrollScreen>
        {isStorageReady && (
          <EmptyState
            icon="folder-open-outline"
            title="No saved cases."
            message="Save a calculation under a code to reopen it at the next visit."
            actionLabel="Back to calculator"
            onAction={returnToCalculator}
          />
        )}
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      <FlatList
        data={matches}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenContentStyle}
        windowSize={3}
        // Rows keep no state of their case, so index keys let a search reuse the mounted rows.
        keyExtractor={(_savedCase, index) => String(index)}
        ItemSeparatorComponent={Divider}
        renderItem={({ item, index }) => (
          <CaseRow
            savedCase={item}
            now={now}
            isFirst={index === 0}
            isLast={index === matches.length - 1}
            onDelete={setCaseToDelete}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <StorageBanner />
            <SearchField label="Search by code" query={query} onChange={setQuery} />
            {matches.length > 0 && (
              <SectionTitle>{formatCount(matches.length, 'case')}</SectionTitle>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No matching cases."
            message={`No code contains “${query.trim()}”.`}
            actionLabel="Show all cases"
            onAction={() => setQuery('')}
          />
        }
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          matches.length > 0 ? (
            <Footnote>{`Cases are deleted ${retentionDays} days after they were last saved. Swipe left to delete one now.`}</Footnote>
          ) : null
        }
      />
      {caseToDelete && (
        <Dialog
          title={`Delete ${caseToDelete.code}?`}
          message="The case and its dates will be deleted from this device. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={() => {
            setCaseToDelete(null);
            void dispatch(deleteCase(caseToDelete));
          }}
          onCancel={() => setCaseToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.sm },
});
