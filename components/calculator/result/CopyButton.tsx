import type { ReactNode } from 'react';

import { Icon } from '../../ui/Icon';
import { createStylesHook } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

interface CopyButtonProps extends Omit<TouchableProps, 'accessibilityLabel'> {
  size: number;
}

export function CopyButton({ size, ...touchableProps }: CopyButtonProps): ReactNode {
  const styles = useStyles();
  const { disabled } = touchableProps;
  return (
    <Touchable
      {...touchableProps}
      accessibilityLabel="Copy"
      style={[
        styles.button,
        disabled && styles.disabled,
        { width: size, height: size, borderRadius: size * 0.31 },
      ]}
    >
      <Icon
        isFixedSize
        name="copy-outline"
        size={size * 0.46}
        color={disabled ? 'outline' : 'onHighlight'}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.highlight },
  disabled: { backgroundColor: colors.background },
}));
