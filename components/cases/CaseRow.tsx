import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '../../constants/spacing';
import { formatCount } from '../../services/domain/numberFormat';
import { countDaysUntilExpiry } from '../../services/domain/retention';
import { formatCaseBirthDate, type SavedCase } from '../../services/domain/savedCase';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { loadCaseWithUndo } from '../../services/store/userData/caseThunks';
import { selectDateOrder } from '../../services/store/userData/userDataSelectors';
import { returnToCalculator } from '../shell/navigation';
import { ListRow } from '../ui/ListRow';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { createStylesHook } from '../ui/theme';

interface CaseRowProps {
  savedCase: SavedCase;
  now: number;
  isFirst: boolean;
  isLast: boolean;
  onDelete: (savedCase: SavedCase) => void;
}

const EXPIRY_WARNING_DAYS = 7;

export const CaseRow = memo(function CaseRow({
  savedCase,
  now,
  isFirst,
  isLast,
  onDelete,
}: CaseRowProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const dateOrder = useAppSelector(selectDateOrder);
  const remainingDays = countDaysUntilExpiry(savedCase, now);
  // No-break spaces keep the count in one piece when the line wraps.
  const testDateCount = formatCount(savedCase.testDates.length, 'test date').replaceAll(
    ' ',
    '\u00A0',
  );
  const requestDelete = (): void => onDelete(savedCase);
  return (
    <SwipeToDelete
      onSwipe={requestDelete}
      style={[isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      <View style={styles.row}>
        <ListRow
          title={savedCase.code}
          titleVariant="bodyStrong"
          subtitle={`Born ${formatCaseBirthDate(savedCase, dateOrder)} · ${testDateCount}`}
          badge={{
            label: `${formatCount(remainingDays, 'day')} left`,
            tone: remainingDays <= EXPIRY_WARNING_DAYS ? 'warning' : 'secondary',
          }}
          icon="chevron-forward"
          secondaryAction={{ label: 'Delete case', onActivate: requestDelete }}
          onPress={() => {
            dispatch(loadCaseWithUndo(savedCase));
            returnToCalculator();
          }}
        />
      </View>
    </SwipeToDelete>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
