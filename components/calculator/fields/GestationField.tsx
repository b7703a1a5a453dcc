import type { ReactNode } from 'react';

import { RADII } from '../../../constants/spacing';
import { GESTATION_INPUT_LENGTHS } from '../../../services/domain/gestationalAge';
import { selectGestationalAgeInput } from '../../../services/store/calculator/calculatorSelectors';
import { focusField } from '../../../services/store/calculator/calculatorSlice';
import type { GestationFieldId } from '../../../services/store/calculator/calculatorState';
import { selectIsFieldFocused } from '../../../services/store/calculator/fieldSelectors';
import { useAppDispatch, useAppSelector } from '../../../services/store/hooks';
import { AppText } from '../../ui/AppText';
import { createStylesHook } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const FIELD_TEXTS = {
  weeks: { label: 'Weeks of gestation', unit: 'wk' },
  days: { label: 'Days of gestation', unit: 'd' },
} as const;

export function GestationField({ fieldId }: { fieldId: GestationFieldId }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const digits = useAppSelector((state) => selectGestationalAgeInput(state)[fieldId]);
  const isFocused = useAppSelector((state) => selectIsFieldFocused(state, fieldId));
  const { label, unit } = FIELD_TEXTS[fieldId];
  const color = isFocused ? 'onAccent' : 'accent';
  return (
    <Touchable
      accessibilityLabel={`${label}, ${digits || 'empty'}`}
      accessibilityState={{ selected: isFocused }}
      onPress={() => dispatch(focusField(fieldId))}
      style={[styles.field, isFocused && styles.focusedField]}
    >
      <AppText variant="title" color={color} style={styles.digits}>
        {digits.padEnd(GESTATION_INPUT_LENGTHS[fieldId], '‒')}
        <AppText variant="captionStrong" color={color}>{` ${unit}`}</AppText>
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 11,
    borderRadius: RADII.button,
    backgroundColor: colors.accentMuted,
  },
  focusedField: { backgroundColor: colors.accent },
  digits: { fontVariant: ['tabular-nums'] },
}));
