import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { formatShortDate } from '../../../services/domain/dateFormat';
import { selectDueDate } from '../../../services/store/calculator/calculatorSelectors';
import { selectGestationError } from '../../../services/store/calculator/fieldSelectors';
import { useAppSelector } from '../../../services/store/hooks';
import { selectDateOrder } from '../../../services/store/userData/userDataSelectors';
import { AppText } from '../../ui/AppText';
import { ErrorText } from '../../ui/IconText';
import { useCalculatorLayout } from '../calculatorLayout';
import { GestationField } from './GestationField';

export function GestationRow(): ReactNode {
  const { paddingHorizontal } = useCalculatorLayout().cardPadding;
  const dateOrder = useAppSelector(selectDateOrder);
  const dueDate = useAppSelector(selectDueDate);
  const error = useAppSelector(selectGestationError);
  return (
    <View style={[styles.container, { paddingHorizontal }]}>
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary">
          Born at
        </AppText>
        <View style={styles.fields}>
          <GestationField fieldId="weeks" />
          <GestationField fieldId="days" />
        </View>
        {dueDate && (
          <AppText
            variant="caption"
            color="textSecondary"
          >{`Due ${formatShortDate(dueDate, dateOrder)}`}</AppText>
        )}
      </View>
      {error !== null && <ErrorText>{error}</ErrorText>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  fields: { flexDirection: 'row', flexWrap: 'wrap', flexGrow: 1, maxWidth: '100%', gap: 6 },
});
