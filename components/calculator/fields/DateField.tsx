import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { FieldCaption } from './FieldCaption';
import { FITTED_FONT_SIZES } from '../../../constants/typography';
import { formatLongDate, formatShortDate } from '../../../services/domain/dateFormat';
import { formatSpokenDateInput } from '../../../services/domain/dateInput';
import {
  selectDateInput,
  selectParsedDate,
} from '../../../services/store/calculator/calculatorSelectors';
import { focusField } from '../../../services/store/calculator/calculatorSlice';
import type { DateFieldId } from '../../../services/store/calculator/calculatorState';
import {
  selectFieldCursor,
  selectFieldError,
  selectIsFutureDate,
} from '../../../services/store/calculator/fieldSelectors';
import { useAppDispatch, useAppSelector } from '../../../services/store/hooks';
import { selectDateOrder } from '../../../services/store/userData/userDataSelectors';
import { fitFontSize } from '../../ui/FittedText';
import { createStylesHook } from '../../ui/theme';
import { type SecondaryAction, Touchable } from '../../ui/Touchable';
import { useCalculatorLayout } from '../calculatorLayout';
import { DateDigits } from './DateDigits';

interface DateFieldProps {
  fieldId: DateFieldId;
  label: string;
  /** A compact field has smaller digits and no visible label. */
  isCompact?: boolean;
  secondaryAction?: SecondaryAction;
  style?: StyleProp<ViewStyle>;
}

// As wide as the placeholder DD/MM/YYYY, whose letters are wider than digits.
const WIDEST_DATE_TEXT = '000/00/0000';

export function DateField({
  fieldId,
  label,
  isCompact = false,
  secondaryAction,
  style,
}: DateFieldProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { cardContentWidth, displayScale } = useCalculatorLayout();
  const dateOrder = useAppSelector(selectDateOrder);
  const input = useAppSelector((state) => selectDateInput(state, fieldId));
  const parsed = useAppSelector((state) => selectParsedDate(state, fieldId));
  const cursor = useAppSelector((state) => selectFieldCursor(state, fieldId));
  const error = useAppSelector((state) => selectFieldError(state, fieldId));
  const isFuture = useAppSelector((state) => selectIsFutureDate(state, fieldId));

  const preferredSize = FITTED_FONT_SIZES[isCompact ? 'compactDate' : 'date'] * displayScale;
  const formatDate = isCompact ? formatShortDate : formatLongDate;
  // The no-break space reserves the echo's line, so the card keeps its height.
  const emptyEcho = isCompact ? label : '\u00A0';
  const echo = parsed.status === 'valid' ? formatDate(parsed.value, dateOrder) : emptyEcho;
  const spokenParts = [
    label,
    formatSpokenDateInput(input, dateOrder),
    isFuture && 'future date',
    error,
  ];

  return (
    <View style={style}>
      {/* A sibling of the segment buttons, because a screen reader cannot enter a nested button. */}
      <Touchable
        accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
        accessibilityState={{ selected: cursor !== null }}
        secondaryAction={secondaryAction}
        onPress={() => dispatch(focusField(fieldId))}
        style={StyleSheet.absoluteFill}
        pressedStyle={styles.pressed}
      />
      {!isCompact && <FieldCaption text={label} />}
      <DateDigits
        input={input}
        cursor={cursor}
        dateOrder={dateOrder}
        fontSize={fitFontSize(WIDEST_DATE_TEXT, preferredSize, cardContentWidth)}
      />
      {error === null ? (
        <FieldCaption
          text={isFuture ? `${echo} · future` : echo}
          color={isFuture ? 'warning' : 'textSecondary'}
        />
      ) : (
        <FieldCaption text={error} color="danger" />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pressed: { backgroundColor: colors.accentMuted },
}));
