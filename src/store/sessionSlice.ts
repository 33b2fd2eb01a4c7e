import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AccountState } from '../models/account';

const initialState: AccountState = {
  status: 'signedOut',
  email: null,
  pendingEmail: null,
  switchEmail: null,
};

/** A copy of `AccountService`'s state. The token is never in the store. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setSession: (_state, action: PayloadAction<AccountState>) => action.payload,
  },
});
