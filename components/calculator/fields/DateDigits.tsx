import { Fragment, memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { SegmentDigits, SELECTION_RADIUS } from './SegmentDigits';
import { type Cursor, getActiveSegment } from '../../../services/domain/dateEditing';
import type { DateOrder } from '../../../services/domain/dateFormat';
import {
  type DateInput,
  isDateInputEmpty,
  isSegmentComplete,
  SEGMENTS_BY_ORDER,
} from '../../../services/domain/dateInput';
import { FittedText } from '../../ui/FittedText';
import { createStylesHook } from '../../ui/theme';

interface DateDigitsProps {
  input: DateInput;
  /** Null while the field has no focus. */
  cursor: Cursor | null;
  dateOrder: DateOrder;
  fontSize: number;
}

const Separator = memo(function Separator({
  fontSize,
  isFilled,
}: {
  fontSize: number;
  isFilled: boolean;
}): ReactNode {
  // Android ignores `pointerEvents` on text, so a view lets the tap through to the field.
  return (
    <View aria-hidden style={useStyles().separator}>
      <FittedText fontSize={fontSize} weight="regular" color={isFilled ? 'text' : 'textSecondary'}>
        /
      </FittedText>
    </View>
  );
});

export function DateDigits({ input, cursor, dateOrder, fontSize }: DateDigitsProps): ReactNode {
  const styles = useStyles();
  const segments = SEGMENTS_BY_ORDER[dateOrder];
  const selection = cursor?.isSelection ? (cursor.segment ?? 'field') : null;
  const caretSegment = cursor && !selection ? getActiveSegment({ input, cursor }, dateOrder) : null;

  return (
    <View style={[styles.digits, selection === 'field' && styles.selected]}>
      {segments.map((segment, segmentIndex) => (
        <Fragment key={segment}>
          <SegmentDigits
            segment={segment}
            segmentIndex={segmentIndex}
            digits={input[segment]}
            fontSize={fontSize}
            hasCaret={caretSegment === segment}
            isSelected={selection === segment}
            isEditable={cursor !== null && !isDateInputEmpty(input)}
          />
          {segmentIndex < segments.length - 1 && (
            <Separator fontSize={fontSize} isFilled={isSegmentComplete(input, segment)} />
          )}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  digits: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    marginHorizontal: -3,
    paddingHorizontal: 3,
    borderRadius: SELECTION_RADIUS,
    pointerEvents: 'box-none',
  },
  selected: { backgroundColor: colors.selection },
  separator: { pointerEvents: 'none' },
}));
