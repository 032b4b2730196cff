import { createSlice } from '@reduxjs/toolkit';

// Not implemented yet.
export const umrahSlice = createSlice({ name: 'umrah', initialState: {}, reducers: {} });
