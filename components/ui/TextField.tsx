import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Card } from './Card';
import { ErrorText } from './IconText';
import { useAnnouncement } from './useAnnouncement';
import { SPACING } from '../../constants/spacing';

interface TextFieldProps extends AppTextInputProps {
  label: string;
  value: string;
  /** Shown in the counter. Longer text is kept, so a paste is never truncated. */
  characterLimit: number;
  error: string | null;
}

export function TextField({
  label,
  characterLimit,
  error,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <Card isFocused={isFocused} hasError={error !== null} style={styles.card}>
      <View style={styles.labelRow}>
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
        >{`${inputProps.value.length}/${characterLimit}`}</AppText>
      </View>
      <AppTextInput
        {...inputProps}
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {error !== null && (
        <View style={styles.error}>
          <ErrorText>{error}</ErrorText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: 2 },
  labelRow: { flexDirection: 'row', gap: SPACING.sm, marginBottom: -6 },
  label: { flex: 1 },
  error: { paddingBottom: 10 },
});
