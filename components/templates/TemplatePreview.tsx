import type { ReactNode } from 'react';

import { SPACING } from '../../constants/spacing';
import { renderPattern } from '../../services/domain/templatePattern';
import { selectPreviewContext } from '../../services/store/copy/copySelectors';
import { useAppSelector } from '../../services/store/hooks';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { createStylesHook } from '../ui/theme';

export function TemplatePreview({ pattern }: { pattern: string }): ReactNode {
  const styles = useStyles();
  const text = renderPattern(pattern, useAppSelector(selectPreviewContext));
  return (
    <Card accessible style={styles.preview}>
      <AppText variant="caption" color="onResultSecondary">
        Preview
      </AppText>
      <AppText variant="title" color={text ? 'onResult' : 'onResultSecondary'}>
        {text || 'Your text appears here'}
      </AppText>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: { gap: 2, padding: SPACING.lg, backgroundColor: colors.result },
}));
