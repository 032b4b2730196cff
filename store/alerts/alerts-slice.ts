import { createSlice } from '@reduxjs/toolkit';

// Not implemented yet.
export const alertsSlice = createSlice({ name: 'alerts', initialState: {}, reducers: {} });
