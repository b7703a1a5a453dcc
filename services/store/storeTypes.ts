import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { Adapters } from '../adapters/types';
import type { TaskQueue } from './persistence/taskQueue';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

export type ThunkDependencies = Adapters & { writeQueue: TaskQueue };

export type AppThunk<ReturnValue = void> = ThunkAction<
  ReturnValue,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
