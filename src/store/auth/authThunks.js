import {sessionLoadRequested} from './authSlice';

/** Rejects with an ApiError or a StorageError. */
export function signIn({email, password}) {
  return async (dispatch, getState, {services, database}) => {
    const {token, user} = await services.api.logIn({email, password});
    await database.runExclusively(() => database.writeSession({token, user}));
    dispatch(sessionLoadRequested());
  };
}

/** Rejects with an ApiError. */
export function requestPasswordReset(email) {
  return (dispatch, getState, {services}) =>
    services.api.requestPasswordReset({email});
}
