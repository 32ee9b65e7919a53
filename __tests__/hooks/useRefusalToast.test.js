import {screen} from '@testing-library/react-native';

import {deleteCustomer} from '../../src/store/customers/customerThunks';
import {dispatchAction, restartApp} from '../support/renderApp';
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

it('does not report a stored conflict again after a restart', async () => {
  const app = await renderAppWithSite();
  await causeConflict(app);
  await screen.findByText(CONFLICT_TOAST);

  await restartApp(app.services);

  await screen.findByText('Failed');
  expect(screen.queryByText(CONFLICT_TOAST)).not.toBeOnTheScreen();
});
