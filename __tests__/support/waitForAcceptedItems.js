import {waitFor} from '@testing-library/react-native';

import {isUserChange} from '../../src/store/outbox/outboxItems';

/** Resolves with the `{kind, payload}` of `count` changes that `server` accepted. */
export function waitForAcceptedItems(server, count = 1) {
  return waitFor(() => {
    const items = server.acceptedItems.filter(isUserChange);
    expect(items).toHaveLength(count);
    return items.map(({kind, payload}) => ({kind, payload}));
  });
}
