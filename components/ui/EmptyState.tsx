import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { createStylesHook } from './theme';
import { RADII, SPACING } from '../../constants/spacing';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function EmptyState({
  icon,
  title,
  message,
  actionLabel,
  onAction,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconBackground}>
        <Icon name={icon} size={40} color="accent" />
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      <Button label={actionLabel} onPress={onAction} style={styles.action} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingBottom: 40,
  },
  iconBackground: {
    padding: 22,
    marginBottom: SPACING.md,
    borderRadius: RADII.sheet,
    backgroundColor: colors.accentMuted,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  action: { maxWidth: '100%', marginTop: SPACING.lg },
}));
