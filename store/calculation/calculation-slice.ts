import { createSlice } from '@reduxjs/toolkit';

// Not implemented yet.
export const calculationSlice = createSlice({ name: 'calculation', initialState: {}, reducers: {} });
