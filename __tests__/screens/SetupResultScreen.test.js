import {screen} from '@testing-library/react-native';

import {selectPendingChanges} from '../../src/store/outbox/outboxSelectors';
import {
  commitOutboxItem,
  discardOutboxItem,
} from '../../src/store/outbox/outboxThunks';
import {buildCustomerItem, buildSiteItem} from '../support/recordBuilders';
import {
  dispatchAction,
  getStore,
  navigateTo,
  renderApp,
} from '../support/renderApp';

test('explains that the site is gone once its setup is discarded', async () => {
  const {server} = await renderApp({items: [buildCustomerItem()]});
  server.failRequests('sendOutboxItem');
  await dispatchAction(commitOutboxItem(() => buildSiteItem()));
  await navigateTo('SetupResult', {siteId: 'site-1', deviceVersion: 3});
  const [item] = selectPendingChanges(getStore().getState());

  await dispatchAction(discardOutboxItem(item.id));

  expect(screen.getByText('This site is not on this phone')).toBeOnTheScreen();
});
