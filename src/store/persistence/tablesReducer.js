import {createAction} from '@reduxjs/toolkit';

import {sessionStarted} from '../auth/authSlice';
import {IN_MEMORY_TABLES} from './tables';

export const rowsCommitted = createAction('tables/rowsCommitted');

const initialState = Object.fromEntries(
  IN_MEMORY_TABLES.map(table => [table, {}]),
);

// Not a createSlice reducer: Immer would traverse and freeze every row.
export default function tablesReducer(tables = initialState, action) {
  if (sessionStarted.match(action)) {
    return action.payload.tables;
  }
  if (rowsCommitted.match(action)) {
    return applyRowChanges(tables, action.payload);
  }
  return tables;
}

function applyRowChanges(tables, rowChanges) {
  const editor = createTableEditor(tables);
  rowChanges
    .filter(({table}) => table in tables)
    .forEach(editor.applyRowChange);
  return editor.tables;
}

/**
 * Edits a copy of `originalTables`. A table is copied on its first change, so
 * the others keep their identity and their selectors do not run again.
 */
export function createTableEditor(originalTables) {
  const tables = {...originalTables};

  function applyRowChange({table, rowId, value}) {
    if (tables[table] === originalTables[table]) {
      tables[table] = {...originalTables[table]};
    }
    if (value === null) {
      delete tables[table][rowId];
    } else {
      tables[table][rowId] = value;
    }
  }

  return {tables, applyRowChange};
}
