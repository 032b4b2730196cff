import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/services/services';

import type { RootState } from './root-reducer';
import type { RecordStore } from './storage/create-record-store';

/** The extra argument of every thunk and listener. */
export type StoreDependencies = { services: Services; recordStore: RecordStore };

export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreDependencies, UnknownAction>;

export type AppStartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;
