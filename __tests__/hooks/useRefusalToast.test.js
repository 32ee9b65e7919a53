import {screen} from '@testing-library/react-native';

import {
  deleteCustomer,
  updateCustomer,
} from '../../src/store/customers/customerThunks';
import {dispatchAction, navigateTo, restartApp} from '../support/renderApp';
import {rejectChanges} from '../support/serverActions';
import {
  causeConflict,
  renderAppWithSite,
  renderSiteDetail,
} from '../support/siteScenarios';

const CONFLICT_TOAST = 'Site changed by another installer: Alder Lane garage';

test('reports a conflict that arrives on another screen', async () => {
  await causeConflict(await renderAppWithSite());

  expect(await screen.findByText(CONFLICT_TOAST)).toBeOnTheScreen();
});

test('reports a rejection that arrives on another screen', async () => {
  const {server} = await renderAppWithSite();
  rejectChanges(server, 'customer_has_active_sites');

  await dispatchAction(deleteCustomer('customer-1'));

  expect(
    await screen.findByText('Change not accepted: Priya Raman'),
  ).toBeOnTheScreen();
});

test('does not repeat a conflict that Site detail shows', async () => {
  await causeConflict(await renderSiteDetail());

  await screen.findByText('Failed');
  expect(screen.queryByText(CONFLICT_TOAST)).not.toBeOnTheScreen();
});

test('does not repeat a rejection that Customer detail shows', async () => {
  const {server} = await renderAppWithSite();
  rejectChanges(server, 'validation_failed');
  await navigateTo('CustomerDetail', {customerId: 'customer-1'});

  await dispatchAction(updateCustomer('customer-1', {notes: 'Side gate'}));

  await screen.findByText(/Some details were not accepted/);
  expect(screen.queryByText(/^Change not accepted:/)).not.toBeOnTheScreen();
});

test('does not report a stored conflict again after a restart', async () => {
  const app = await renderAppWithSite();
  await causeConflict(app);
  await screen.findByText(CONFLICT_TOAST);

  await restartApp(app.services);

  await screen.findByText('Failed');
  expect(screen.queryByText(CONFLICT_TOAST)).not.toBeOnTheScreen();
});
