import { type ReactNode, useState } from 'react';

import { MAX_RULE_PRESET_NAME_LENGTH } from '../../constants/limits';
import { formatFullRuleLabel } from '../../services/domain/ruleLabel';
import { useAppDispatch } from '../../services/store/hooks';
import {
  type RulePresetDraft,
  saveRulePreset,
} from '../../services/store/userData/rulePresetThunks';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';
import { useExclusiveTask } from '../ui/useExclusiveTask';

interface RulePresetNameDialogProps {
  draft: RulePresetDraft;
  onClose: () => void;
}

export function RulePresetNameDialog({ draft, onClose }: RulePresetNameDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const { runTask } = useExclusiveTask();
  const [name, setName] = useState(draft.name);
  const [error, setError] = useState<string | null>(null);

  async function savePreset(): Promise<void> {
    const result = await dispatch(saveRulePreset({ ...draft, name }));
    if (result.success) onClose();
    else setError(result.error);
  }

  return (
    <Dialog
      title={draft.id ? 'Rename preset' : 'New preset'}
      message={formatFullRuleLabel(draft)}
      confirmLabel="Save preset"
      confirmTone="primary"
      onConfirm={() => runTask(savePreset)}
      onCancel={onClose}
    >
      <TextField
        autoFocus
        label="Preset name"
        value={name}
        characterLimit={MAX_RULE_PRESET_NAME_LENGTH}
        error={error}
        enterKeyHint="done"
        onSubmitEditing={() => runTask(savePreset)}
        onChangeText={(text) => {
          setName(text);
          setError(null);
        }}
      />
    </Dialog>
  );
}
