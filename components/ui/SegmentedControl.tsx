import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { createStylesHook } from './theme';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';
import { RADII, SPACING } from '../../constants/spacing';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Replaces an abbreviated `label` for a screen reader. */
  spokenLabel?: string;
  /** Shown under the control while this option is selected. */
  explanation?: string;
}

interface SegmentedControlProps<Value> {
  title: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const TRACK_PADDING = 3;

export function SegmentedControl<Value>({
  title,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const explanation = options.find((option) => option.value === value)?.explanation;
  return (
    <View style={styles.container}>
      <AppText>{title}</AppText>
      <View
        role="radiogroup"
        aria-label={title}
        style={[styles.track, isLargeText && styles.wrappingTrack]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              accessibilityLabel={option.spokenLabel ?? option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                isLargeText && styles.wrappingSegment,
                isSelected && styles.selectedSegment,
              ]}
            >
              <AppText
                variant="labelStrong"
                color={isSelected ? 'onAccent' : 'textSecondary'}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {explanation !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {explanation}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADII.button,
    backgroundColor: colors.divider,
  },
  wrappingTrack: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,

    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: 2,
    borderRadius: RADII.button - TRACK_PADDING,
  },
  wrappingSegment: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  selectedSegment: { backgroundColor: colors.accent },
  label: { textAlign: 'center', letterSpacing: -0.3 },
}));
