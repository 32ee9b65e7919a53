import {createSlice} from '@reduxjs/toolkit';

const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {isOffline: false, isForeground: true},
  reducers: {
    connectionLost(state) {
      state.isOffline = true;
    },
    connectionRestored(state) {
      state.isOffline = false;
    },
    appBackgrounded(state) {
      state.isForeground = false;
    },
    appForegrounded(state) {
      state.isForeground = true;
    },
  },
});

export const {
  connectionLost,
  connectionRestored,
  appBackgrounded,
  appForegrounded,
} = connectivitySlice.actions;
export default connectivitySlice.reducer;
