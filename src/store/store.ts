import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { settingsSlice } from './settingsSlice';
import { storageSlice } from './storageSlice';
import { studySlice } from './studySlice';

const reducer = combineSlices(settingsSlice, storageSlice, studySlice);

export type AppState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<AppState, unknown, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, AppState, unknown, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };

export function createAppStore(): AppStore {
  // The development checks walk all progress on every action, which would make typing wait.
  return configureStore({
    reducer,
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  });
}
