import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { ColorRole } from '../../constants/colors';
import { TEXT_VARIANTS, type TextVariant } from '../../constants/typography';

interface IconTextProps {
  icon: IconName;
  variant: TextVariant;
  color: ColorRole;
  children: string;
}

/** Text with an icon centred on its first line. */
export function IconText({ icon, variant, color, children }: IconTextProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: lineHeight * fontScale }]}>
        <Icon name={icon} size={fontSize + 2} color={color} />
      </View>
      <AppText variant={variant} color={color} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

export function ErrorText({ children }: { children: string }): ReactNode {
  return (
    <IconText icon="alert-circle" variant="caption" color="danger">
      {children}
    </IconText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
