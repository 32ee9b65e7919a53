import {screen} from '@testing-library/react-native';

import {
  deleteCustomer,
  updateCustomer,
} from '../../src/store/customers/customerThunks';
import {dispatchAction, navigateTo, restartApp} from '../support/renderApp';
import {
  causeConflict,
  rejectChanges,
  renderAppWithSite,
  renderSiteDetail,
} from '../support/siteScenarios';

const CONFLICT_TOAST = 'Site changed by another installer: Alder Lane garage';

it('reports a conflict that arrives on another screen', async () => {
  await causeConflict(await renderAppWithSite());

  expect(await screen.findByText(CONFLICT_TOAST)).toBeOnTheScreen();
});

it('reports a rejection that arrives on another screen', async () => {
  rejectChanges(await renderAppWithSite(), 'customer_has_active_sites');

  await dispatchAction(deleteCustomer('customer-1'));

  expect(
    await screen.findByText('Change not accepted: Priya Raman'),
  ).toBeOnTheScreen();
});

it('does not repeat a conflict that Site detail shows', async () => {
  await causeConflict(await renderSiteDetail());

  await screen.findByText('Failed');
  expect(screen.queryByText(CONFLICT_TOAST)).not.toBeOnTheScreen();
});

it('does not repeat a rejection that Customer detail shows', async () => {
  rejectChanges(await renderAppWithSite(), 'validation_failed');
  await navigateTo('CustomerDetail', {customerId: 'customer-1'});

  await dispatchAction(updateCustomer('customer-1', {notes: 'Side gate'}));

  await screen.findByText(/Some details were not accepted/);
  expect(screen.queryByText(/^Change not accepted:/)).not.toBeOnTheScreen();
});

it('does not report a stored conflict again after a restart', async () => {
  const app = await renderAppWithSite();
  await causeConflict(app);
  await screen.findByText(CONFLICT_TOAST);

  await restartApp(app.services);

  await screen.findByText('Failed');
  expect(screen.queryByText(CONFLICT_TOAST)).not.toBeOnTheScreen();
});
