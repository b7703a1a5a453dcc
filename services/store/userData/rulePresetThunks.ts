import { parseField } from '../../domain/fieldSchemas';
import { createFailure, type Result } from '../../domain/result';
import { rulePresetSchema } from '../../domain/rulePreset';
import { pickRules, type Rules } from '../../domain/rules';
import { commitUserData } from '../persistence/writeThunks';
import type { AppThunk } from '../storeTypes';
import { selectRulePresets } from './userDataSelectors';
import { removeRulePreset, upsertRulePreset } from './userDataSlice';

/** A preset whose name is not yet validated. A new preset has no `id`. */
export type RulePresetDraft = Rules & { id?: string; name: string };

export function saveRulePreset(draft: RulePresetDraft): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { idGenerator }) => {
    const name = parseField(rulePresetSchema.shape.name, draft.name);
    if (!name.success) return name;

    const isNameTaken = selectRulePresets(getState()).some(
      (preset) => preset.id !== draft.id && preset.name.toUpperCase() === name.data.toUpperCase(),
    );
    if (isNameTaken) return createFailure('Another preset has this name.');

    const id = draft.id ?? idGenerator.createId();
    return dispatch(commitUserData(upsertRulePreset({ id, name: name.data, ...pickRules(draft) })));
  };
}

export function deleteRulePreset(presetId: string): AppThunk<Promise<Result>> {
  return commitUserData(removeRulePreset(presetId));
}
