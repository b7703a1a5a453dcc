import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { screenContentStyle } from './Screen';
import { EmptyState } from '../ui/EmptyState';
import { createStylesHook } from '../ui/theme';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={screenContentStyle}>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong."
          message="Your saved cases and settings are still on this device."
          actionLabel="Try again"
          onAction={retry}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
