import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { type DateSegment, SEGMENT_LENGTHS } from '../../../services/domain/dateInput';
import { focusSegment } from '../../../services/store/calculator/calculatorSlice';
import { useAppDispatch } from '../../../services/store/hooks';
import { FittedText } from '../../ui/FittedText';
import { createStylesHook } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface SegmentDigitsProps {
  segment: DateSegment;
  segmentIndex: number;
  digits: string;
  fontSize: number;
  hasCaret: boolean;
  isSelected: boolean;
  isEditable: boolean;
}

export const SELECTION_RADIUS = 6;

const PLACEHOLDER_LETTERS: Record<DateSegment, string> = { day: 'D', month: 'M', year: 'Y' };

// Two digits are narrower than a touch target. The outer targets extend away from the date, and
// the middle one covers both separators.
const TARGET_OFFSETS = [
  { left: -17, right: 0 },
  { left: -8, right: -8 },
  { left: 0, right: -17 },
];

export const SegmentDigits = memo(function SegmentDigits({
  segment,
  segmentIndex,
  digits,
  fontSize,
  hasCaret,
  isSelected,
  isEditable,
}: SegmentDigitsProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const placeholder = PLACEHOLDER_LETTERS[segment].repeat(SEGMENT_LENGTHS[segment] - digits.length);
  return (
    <View style={styles.segment}>
      <View aria-hidden style={[styles.text, isSelected && styles.selected]}>
        <FittedText fontSize={fontSize} style={styles.digits}>
          {digits}
        </FittedText>
        {hasCaret && <View style={styles.caret} />}
        <FittedText
          fontSize={fontSize}
          weight="regular"
          color={isEditable ? 'textSecondary' : 'placeholder'}
        >
          {placeholder}
        </FittedText>
      </View>
      {isEditable && (
        <Touchable
          accessibilityLabel={`Edit ${segment}`}
          accessibilityState={{ selected: isSelected }}
          onPress={() => dispatch(focusSegment(segment))}
          style={[styles.target, TARGET_OFFSETS[segmentIndex]]}
        />
      )}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  segment: { pointerEvents: 'box-none' },
  text: { flexDirection: 'row', borderRadius: SELECTION_RADIUS, pointerEvents: 'none' },
  selected: { backgroundColor: colors.selection },
  digits: { fontVariant: ['tabular-nums'] },
  caret: {
    width: 2,
    marginHorizontal: -1,
    marginVertical: 2,
    borderRadius: 1,
    backgroundColor: colors.accent,
  },
  target: { position: 'absolute', top: -9, bottom: -9 },
}));
