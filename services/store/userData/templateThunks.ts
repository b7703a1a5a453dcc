import { removeTemplate, upsertTemplate } from './userDataSlice';
import type { Result } from '../../domain/result';
import type { Template } from '../../domain/template';
import { commitUserData } from '../persistence/writeThunks';
import type { AppThunk } from '../storeTypes';
import { showResultToast } from '../toast/toastSlice';

/** Saves over `existingTemplate`, or as a new template when that is null. */
export function saveTemplate(
  { name, pattern }: Pick<Template, 'name' | 'pattern'>,
  existingTemplate: Template | null,
): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { clock, idGenerator }) => {
    const id = existingTemplate?.id ?? idGenerator.createId();
    const createdAt = existingTemplate?.createdAt ?? new Date(clock.getTime()).toISOString();
    const result = await dispatch(commitUserData(upsertTemplate({ id, name, pattern, createdAt })));
    dispatch(showResultToast(result, `Saved ${name}`));
    return result;
  };
}

export function deleteTemplate(template: Template): AppThunk<Promise<Result>> {
  return async (dispatch) => {
    const result = await dispatch(commitUserData(removeTemplate(template.id)));
    dispatch(showResultToast(result, `Deleted ${template.name}`));
    return result;
  };
}
