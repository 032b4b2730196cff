import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/services/services';
import type { RecordStore } from '@/store/storage/create-record-store';

import type { RootState } from './root-reducer';

/** The extra argument of every thunk and listener. */
export type StoreDependencies = { services: Services; recordStore: RecordStore };

export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreDependencies, UnknownAction>;

export type AppStartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;
