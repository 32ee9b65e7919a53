export const selectIsOffline = state => state.connectivity.isOffline;

export const selectIsForeground = state => state.connectivity.isForeground;
