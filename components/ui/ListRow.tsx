import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsLargeText } from './useIsLargeText';
import type { ColorRole } from '../../constants/colors';
import { SPACING } from '../../constants/spacing';
import type { TextVariant } from '../../constants/typography';

export interface ListRowProps extends Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'secondaryAction'
> {
  title: string;
  titleVariant?: TextVariant;
  color?: ColorRole;
  subtitle?: string | null;
  value?: string;
  badge?: BadgeProps;
  icon?: IconName;
}

export function ListRow({
  title,
  titleVariant,
  color,
  subtitle,
  value,
  badge,
  icon,
  ...touchableProps
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { onPress, disabled } = touchableProps;
  const accessibilityLabel = [title, value, subtitle, badge?.label].filter(Boolean).join(', ');

  const content = (
    <>
      <View style={isLargeText ? styles.stackedContent : styles.inlineContent}>
        <View style={isLargeText ? styles.stackedText : styles.inlineText}>
          <AppText variant={titleVariant} color={disabled ? 'placeholder' : color}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value !== undefined && (
          <AppText
            variant={onPress ? 'body' : 'bodyStrong'}
            color={onPress ? 'textSecondary' : color}
            style={!isLargeText && styles.inlineValue}
          >
            {value}
          </AppText>
        )}
        {badge && <Badge {...badge} />}
      </View>
      {icon && <Icon name={icon} color={color ?? 'textSecondary'} />}
    </>
  );

  return onPress ? (
    <Touchable {...touchableProps} accessibilityLabel={accessibilityLabel} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  inlineContent: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  inlineText: { flex: 1, gap: 1 },
  inlineValue: { maxWidth: '55%', textAlign: 'right' },
  stackedContent: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  stackedText: { alignSelf: 'stretch' },
});
