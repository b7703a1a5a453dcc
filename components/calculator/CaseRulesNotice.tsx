import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { selectHasDifferentCaseRules } from '../../services/store/calculator/calculatorSelectors';
import { mergeCaseRules } from '../../services/store/calculator/calculatorSlice';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { selectSettingsRules } from '../../services/store/userData/userDataSelectors';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function CaseRulesNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const dispatch = useAppDispatch();
  const settingsRules = useAppSelector(selectSettingsRules);
  if (!useAppSelector(selectHasDifferentCaseRules)) return null;
  return (
    <Notice tone="warning" style={style} title="This case’s rules differ from your settings.">
      <Button
        isCompact
        tone="neutral"
        label="Use my settings"
        onPress={() => dispatch(mergeCaseRules(settingsRules))}
      />
    </Notice>
  );
}
