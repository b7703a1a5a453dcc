import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { ImportForm } from './ImportForm';
import { useAppStore } from '../../services/store/hooks';
import {
  selectPendingImport,
  setPendingImport,
} from '../../services/store/transfer/pendingImportSlice';
import { Sheet } from '../shell/Sheet';
import { Notice } from '../ui/Notice';

export function ImportSheet(): ReactNode {
  const store = useAppStore();
  const navigation = useNavigation();
  // Read once, so that the summary stays during the closing animation.
  const [pendingImport] = useState(() => selectPendingImport(store.getState()));

  useEffect(
    () => navigation.addListener('beforeRemove', () => store.dispatch(setPendingImport(null))),
    [navigation, store],
  );

  if (pendingImport) return <ImportForm pendingImport={pendingImport} />;
  return (
    <Sheet title="Import">
      <Notice tone="warning" title="Choose a file on the Data screen first." />
    </Sheet>
  );
}
