import {createAction, createSlice} from '@reduxjs/toolkit';

export const AUTH_STATUSES = Object.freeze({
  loading: 'loading',
  signedIn: 'signedIn',
  signedOut: 'signedOut',
  storageFailed: 'storageFailed',
});

/** Makes the session saga read storage again: after sign-in, or to retry. */
export const sessionLoadRequested = createAction('auth/sessionLoadRequested');
/** Signs out and deletes everything stored for the user, the outbox included. */
export const signOutRequested = createAction('auth/signOutRequested');
export const tokenRefused = createAction('auth/tokenRefused');

const initialState = {
  status: AUTH_STATUSES.loading,
  session: null,
  wasSignedOutByServer: false,
};

const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    sessionStarted: (state, {payload: {session}}) => ({
      ...initialState,
      status: AUTH_STATUSES.signedIn,
      session,
    }),
    sessionEnded: (state, {payload: {wasSignedOutByServer}}) => ({
      ...initialState,
      status: AUTH_STATUSES.signedOut,
      wasSignedOutByServer,
    }),
    sessionStorageFailed: () => ({
      ...initialState,
      status: AUTH_STATUSES.storageFailed,
    }),
  },
});

export const {sessionStarted, sessionEnded, sessionStorageFailed} =
  authSlice.actions;
export default authSlice.reducer;
