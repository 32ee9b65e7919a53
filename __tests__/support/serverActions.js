import {act, waitFor} from '@testing-library/react-native';

import {isUserChange} from '../../src/store/outbox/outboxItems';
import {selectPendingChanges} from '../../src/store/outbox/outboxSelectors';
import {buildApiError} from './createFakeApi';
import {dispatchAction, getStore} from './renderApp';

// Steps on the in-memory `server` of a rendered app.

export async function acceptTeammateItem(server, item) {
  await act(async () => server.acceptItem(item));
}

/** Answers every outbox item with 409 `code`, until the result is called. */
export function rejectChanges(server, code) {
  return server.failRequests('sendOutboxItem', buildApiError(code, 409));
}

/** Dispatches `thunk`, and resolves with its item once `error` rejected it. */
export async function createRejectedChange(server, thunk, error) {
  server.api.sendOutboxItem.mockRejectedValueOnce(error);
  await dispatchAction(thunk);
  return waitFor(() => {
    const [item] = selectPendingChanges(getStore().getState());
    expect(item.status).toBe('rejected');
    return item;
  });
}

/** Resolves with the `{kind, payload}` of `count` changes that `server` accepted. */
export function waitForAcceptedItems(server, count = 1) {
  return waitFor(() => {
    const items = server.acceptedItems.filter(isUserChange);
    expect(items).toHaveLength(count);
    return items.map(({kind, payload}) => ({kind, payload}));
  });
}

/** The payloads of the items of `kind` that the phone has sent to `server`. */
export function getSentPayloads(server, kind) {
  return server.acceptedItems
    .filter(item => item.kind === kind)
    .map(item => item.payload);
}
