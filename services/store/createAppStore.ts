import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Adapters } from '../adapters/types';
import { createTaskQueue } from './persistence/taskQueue';
import { rootReducer } from './rootReducer';
import type { RootState, ThunkDependencies } from './storeTypes';

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(adapters: Adapters): AppStore {
  const extraArgument: ThunkDependencies = { ...adapters, writeQueue: createTaskQueue() };
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Both development checks would traverse every saved case on each key press.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
