export const selectAuthStatus = state => state.auth.status;

export const selectWasSignedOutByServer = state =>
  state.auth.wasSignedOutByServer;

export const selectSession = state => state.auth.session;

export const selectToken = state => selectSession(state)?.token;

export const selectUserId = state => selectSession(state)?.user.id;

/** The change feed's record comes first, since a lead can change the role. */
export const selectCurrentUser = state =>
  state.tables.users[selectUserId(state)] ?? selectSession(state)?.user;

export const selectIsLead = state => selectCurrentUser(state)?.role === 'lead';

export const selectCompany = state =>
  state.tables.companies[selectCurrentUser(state)?.companyId];
