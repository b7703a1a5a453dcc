import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CopyOptionList } from './CopyOptionList';
import { selectPreviewContext } from '../../services/store/copy/copySelectors';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { changeSettings } from '../../services/store/userData/settingsThunks';
import { Sheet } from '../shell/Sheet';
import { Footnote } from '../ui/Section';

export function DefaultFormatSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const context = useAppSelector(selectPreviewContext);
  return (
    <Sheet title="Default format">
      <CopyOptionList
        context={context}
        onSelect={({ formatId }) => {
          dispatch(changeSettings({ defaultFormatId: formatId }));
          router.dismissTo('/settings');
        }}
      />
      <Footnote>One tap copies in this format. Hold a result to choose another.</Footnote>
    </Sheet>
  );
}
