import { type PendingImport, setPendingImport } from './pendingImportSlice';
import type { PickedFile } from '../../adapters/types';
import { type ExportFile, getFileSizeError, parseExportFile } from '../../domain/exportFile';
import { type ImportMode, type ImportPlan, planImport } from '../../domain/importPlan';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import type { UserData } from '../../domain/userData';
import { selectOpenCase } from '../calculator/calculatorSelectors';
import { clearOpenCaseId } from '../calculator/calculatorSlice';
import { commitUserData } from '../persistence/writeThunks';
import type { AppThunk } from '../storeTypes';
import { showToast } from '../toast/toastSlice';
import { selectUserData } from '../userData/userDataSelectors';
import { replaceUserData } from '../userData/userDataSlice';

async function readExportFile(file: PickedFile): Promise<Result<ExportFile>> {
  try {
    const sizeError = getFileSizeError(file.byteCount);
    return sizeError ? createFailure(sizeError) : parseExportFile(await file.readBytes());
  } finally {
    // A failure must not reject a valid file; the next launch or export clears the cache.
    await file.deleteCachedCopy().catch(() => undefined);
  }
}

/** Opens the file picker and, for a valid file, sets the pending import. */
export function pickImportFile(): AppThunk<Promise<Result<'picked' | 'cancelled'>>> {
  return async (dispatch, _getState, { files }) => {
    try {
      const file = await files.pickFile();
      if (!file) return createSuccess('cancelled');
      const parsed = await readExportFile(file);
      if (!parsed.success) return parsed;
      dispatch(setPendingImport({ fileName: file.name, fileData: parsed.data }));
      return createSuccess('picked');
    } catch {
      return createFailure('The file could not be read. Save it to this device and try again.');
    }
  };
}

/** Computes the outcome without changing anything. */
export function previewImport(fileData: UserData, mode: ImportMode): AppThunk<ImportPlan> {
  return (_dispatch, getState, { clock, idGenerator }) =>
    planImport({
      deviceData: selectUserData(getState()),
      fileData,
      mode,
      now: clock.getTime(),
      createId: idGenerator.createId,
    });
}

export function confirmImport(
  { fileName, fileData }: PendingImport,
  mode: ImportMode,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { writeQueue }) => {
    // The plan replaces all data, so it must include every change that is still being written.
    await writeQueue.waitUntilIdle();
    const previousUpdatedAt = selectOpenCase(getState())?.updatedAt;
    const plan = dispatch(previewImport(fileData, mode));
    const result = await dispatch(commitUserData(replaceUserData(plan.data)));
    if (!result.success) return result;

    // Saving the calculator's older copy must not overwrite the imported one.
    if (selectOpenCase(getState())?.updatedAt !== previousUpdatedAt) dispatch(clearOpenCaseId());
    dispatch(showToast({ message: `Imported ${fileName}` }));
    return result;
  };
}
