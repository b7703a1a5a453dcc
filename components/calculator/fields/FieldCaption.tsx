import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { ErrorText } from '../../ui/IconText';

interface FieldCaptionProps {
  text: string;
  color?: 'textSecondary' | 'warning' | 'danger';
}

/** A field's label, echo or error. The field's button takes its taps and speaks its text. */
export const FieldCaption = memo(function FieldCaption({
  text,
  color = 'textSecondary',
}: FieldCaptionProps): ReactNode {
  return (
    <View aria-hidden style={styles.caption}>
      {color === 'danger' ? (
        <ErrorText>{text}</ErrorText>
      ) : (
        <AppText variant="caption" color={color}>
          {text}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  caption: { pointerEvents: 'none' },
});
