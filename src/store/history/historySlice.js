import {createSlice} from '@reduxjs/toolkit';

import {HISTORY_TABLE} from '../persistence/tables';
import {rowsCommitted} from '../persistence/tablesReducer';

/** The stored history of each site that was opened, by site id. */
const historySlice = createSlice({
  name: 'history',
  initialState: {},
  reducers: {
    historyLoaded(state, {payload: {siteId, history}}) {
      state[siteId] = history;
    },
  },
  extraReducers: builder =>
    builder.addCase(rowsCommitted, (state, {payload: rowChanges}) => {
      for (const {table, rowId, value} of rowChanges) {
        if (table === HISTORY_TABLE && rowId in state) {
          state[rowId] = value;
        }
      }
    }),
});

export const {historyLoaded} = historySlice.actions;
export default historySlice.reducer;
