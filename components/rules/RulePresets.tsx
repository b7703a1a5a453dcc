import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RulePresetNameDialog } from './RulePresetNameDialog';
import { RulePresetRow } from './RulePresetRow';
import { SPACING } from '../../constants/spacing';
import { formatFullRuleLabel } from '../../services/domain/ruleLabel';
import type { RulePreset } from '../../services/domain/rulePreset';
import { areRulesEqual, pickRules, type Rules } from '../../services/domain/rules';
import { getCountError } from '../../services/domain/userData';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import {
  deleteRulePreset,
  type RulePresetDraft,
} from '../../services/store/userData/rulePresetThunks';
import { selectRulePresets } from '../../services/store/userData/userDataSelectors';
import { AnnouncedNotice } from '../ui/AnnouncedNotice';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { Section } from '../ui/Section';

interface RulePresetsProps {
  rules: Rules;
  onApply: (rules: Rules) => void;
}

export function RulePresets({ rules, onApply }: RulePresetsProps): ReactNode {
  const dispatch = useAppDispatch();
  const presets = useAppSelector(selectRulePresets);
  const [isEditing, setIsEditing] = useState(false);
  const [draft, setDraft] = useState<RulePresetDraft | null>(null);
  const [presetToDelete, setPresetToDelete] = useState<RulePreset | null>(null);
  const [error, setError] = useState<string | null>(null);

  function startNewPreset(): void {
    const countError = getCountError('rulePresets', presets.length + 1);
    setError(countError);
    if (!countError) setDraft({ ...rules, name: '' });
  }

  async function confirmDelete(preset: RulePreset): Promise<void> {
    setPresetToDelete(null);
    const result = await dispatch(deleteRulePreset(preset.id));
    setError(result.success ? null : result.error);
    if (presets.length === 1) setIsEditing(false);
  }

  return (
    <>
      {isEditing && (
        <Section>
          {presets.map((preset) => (
            <RulePresetRow
              key={preset.id}
              preset={preset}
              onRename={() => setDraft(preset)}
              onDelete={() => setPresetToDelete(preset)}
            />
          ))}
        </Section>
      )}
      <View style={styles.presets}>
        {!isEditing &&
          presets.map((preset) => (
            <Chip
              key={preset.id}
              label={preset.name}
              isSelected={areRulesEqual(preset, rules)}
              onPress={() => onApply(pickRules(preset))}
            />
          ))}
        <Button
          isCompact
          tone="plain"
          icon="add"
          label="Save as preset"
          onPress={startNewPreset}
          style={styles.action}
        />
        {presets.length > 0 && (
          <Button
            isCompact
            tone="plain"
            label={isEditing ? 'Done' : 'Edit presets'}
            onPress={() => setIsEditing(!isEditing)}
            style={styles.action}
          />
        )}
      </View>
      <AnnouncedNotice title={error} />
      {draft && <RulePresetNameDialog draft={draft} onClose={() => setDraft(null)} />}
      {presetToDelete && (
        <Dialog
          title={`Delete ${presetToDelete.name}?`}
          message={`${formatFullRuleLabel(presetToDelete)}. Your current rules stay as they are.`}
          confirmLabel="Delete"
          onConfirm={() => confirmDelete(presetToDelete)}
          onCancel={() => setPresetToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexShrink: 1 },
});
