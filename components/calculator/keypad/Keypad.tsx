import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII } from '../../../constants/spacing';
import { createStylesHook } from '../../ui/theme';
import { useCalculatorLayout } from '../calculatorLayout';
import { KeypadKey } from './KeypadKey';

const FOUR_ROW_GRID = {
  columnCount: 4,
  rows: [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    ['Clear', '0', 'Backspace'],
  ],
};

const TWO_ROW_GRID = {
  columnCount: 7,
  rows: [
    ['1', '2', '3', '4', '5', 'Backspace'],
    ['6', '7', '8', '9', '0', 'Clear'],
  ],
};

export const Keypad = memo(function Keypad(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isDense, isShort, keyGap, keyHeight, keypadWidth } = useCalculatorLayout();

  const { columnCount, rows } = isShort ? TWO_ROW_GRID : FOUR_ROW_GRID;
  const keyWidth = (keypadWidth - (columnCount - 1) * keyGap) / columnCount;
  const actionKeyHeight = isShort ? keyHeight : 2 * keyHeight + keyGap;
  const padding = isDense ? 6 : 10;

  return (
    <View
      role="group"
      aria-label="Keypad"
      style={[
        styles.keypad,
        { gap: keyGap, paddingTop: padding, paddingBottom: Math.max(insets.bottom, padding) },
      ]}
    >
      <View style={{ gap: keyGap }}>
        {rows.map((keyNames) => (
          <View key={keyNames.join()} style={[styles.row, { gap: keyGap }]}>
            {keyNames.map((name) => (
              <KeypadKey key={name} name={name} width={keyWidth} height={keyHeight} />
            ))}
          </View>
        ))}
      </View>
      <View style={{ gap: keyGap }}>
        <KeypadKey name="Today" width={keyWidth} height={actionKeyHeight} />
        <KeypadKey name="Next" width={keyWidth} height={actionKeyHeight} />
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  keypad: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.keypad,
  },
  row: { flexDirection: 'row' },
}));
