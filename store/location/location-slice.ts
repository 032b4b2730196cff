import { createSlice } from '@reduxjs/toolkit';

// Not implemented yet.
export const locationSlice = createSlice({ name: 'location', initialState: {}, reducers: {} });
