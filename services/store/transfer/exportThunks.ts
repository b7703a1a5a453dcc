import type { ExportFormat } from '../../adapters/types';
import { formatIsoDate } from '../../domain/calendarDate';
import { serializeCasesCsv } from '../../domain/csvExport';
import { serializeExportFile } from '../../domain/exportFile';
import type { AppThunk } from '../storeTypes';
import { showErrorToast } from '../toast/toastSlice';
import { purgeExpiredCases } from '../userData/retentionThunks';
import { selectUserData } from '../userData/userDataSelectors';

export function exportData(format: ExportFormat): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, files }) => {
    await dispatch(purgeExpiredCases());
    const now = clock.getTime();
    const data = selectUserData(getState());
    const name = `agemark-${formatIsoDate(clock.getToday())}.${format}`;
    const text = format === 'csv' ? serializeCasesCsv(data.cases) : serializeExportFile(data, now);
    try {
      await files.clearCache();
      await files.shareFile({ name, format, text });
    } catch {
      dispatch(showErrorToast('Export failed. The file could not be written or shared.'));
    }
  };
}
