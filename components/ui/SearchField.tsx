import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppTextInput } from './AppTextInput';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { SPACING } from '../../constants/spacing';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Card isFocused={isFocused} style={styles.card}>
      <Icon name="search-outline" color="textSecondary" />
      <AppTextInput
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        autoCapitalize="characters"
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          accessibilityLabel="Clear search"
          color="textSecondary"
          onPress={() => onChange('')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
  },
  input: { flex: 1, minWidth: 0 },
});
