import {waitFor} from '@testing-library/react-native';

import {selectPendingChanges} from '../../src/store/outbox/outboxSelectors';
import {dispatchAction, getStore} from './renderApp';

/** Dispatches `thunk` and resolves with its item once `server` refused it with `error`. */
export async function rejectChange(server, thunk, error) {
  server.api.sendOutboxItem.mockRejectedValueOnce(error);
  await dispatchAction(thunk);
  return waitFor(() => {
    const [item] = selectPendingChanges(getStore().getState());
    expect(item.status).toBe('rejected');
    return item;
  });
}
