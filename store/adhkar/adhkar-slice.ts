import { createSlice } from '@reduxjs/toolkit';

// Not implemented yet.
export const adhkarSlice = createSlice({ name: 'adhkar', initialState: {}, reducers: {} });
