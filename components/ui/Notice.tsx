import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { IconText } from './IconText';
import { useColors } from './theme';
import { TONES } from './tones';
import { RADII, SPACING } from '../../constants/spacing';

interface NoticeProps {
  tone: 'warning' | 'error';
  title: string;
  message?: string;
  style?: StyleProp<ViewStyle>;
  /** Buttons, which wrap under the text when they do not fit beside it. */
  children?: ReactNode;
}

export function Notice({ tone, title, message, style, children }: NoticeProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <View style={[styles.text, message !== undefined && styles.longText]}>
        <IconText
          icon={tone === 'error' ? 'alert-circle-outline' : 'warning-outline'}
          variant={message ? 'labelStrong' : 'label'}
          color={foreground}
        >
          {title}
        </IconText>
        {message !== undefined && (
          <AppText variant="caption" color={foreground}>
            {message}
          </AppText>
        )}
      </View>
      {children && (
        <View style={[styles.actions, message !== undefined && styles.actionsUnderText]}>
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: 6,
    borderRadius: RADII.card,
  },
  text: {
    flexGrow: 1,
    flexBasis: 170,
    gap: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    minHeight: 34,
    justifyContent: 'center',
  },
  longText: { flexBasis: '100%', paddingVertical: 6 },
  actionsUnderText: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  actions: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', gap: 6 },
});
