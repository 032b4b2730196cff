import { createSlice } from '@reduxjs/toolkit';

// Not implemented yet.
export const tasbihSlice = createSlice({ name: 'tasbih', initialState: {}, reducers: {} });
