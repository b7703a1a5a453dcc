import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/spacing';
import { TEMPLATE_TOKENS } from '../../services/domain/templatePattern';
import { AppText } from '../ui/AppText';
import { SectionTitle } from '../ui/Section';
import { createStylesHook } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export function TokenGrid({ onInsert }: { onInsert: (token: string) => void }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionTitle>Tap to insert</SectionTitle>
      <View style={styles.grid}>
        {TEMPLATE_TOKENS.map(({ token, label }) => (
          <Touchable
            key={token}
            accessibilityLabel={`Insert ${label}`}
            onPress={() => onInsert(token)}
            style={styles.token}
          >
            <AppText variant="bodyStrong" color="accent">
              {token}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  token: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '48.5%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.key,
    backgroundColor: colors.surface,
  },
}));
