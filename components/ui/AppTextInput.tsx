import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { textStyles } from './AppText';
import { createStylesHook, useColors } from './theme';
import { MIN_TARGET_SIZE } from '../../constants/spacing';
import type { TextVariant } from '../../constants/typography';

export interface AppTextInputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** Autocorrect and autofill are off: they would rewrite a code or a token, or suggest a name. */
export function AppTextInput({
  variant = 'body',
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <TextInput
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"

      placeholderTextColor={colors.placeholder}
      cursorColor={colors.accent}
      {...inputProps}
      style={[textStyles[variant], styles.input, style]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 10,
    color: colors.text,
    // The enclosing card draws the focus outline.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
