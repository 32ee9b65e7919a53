import {screen} from '@testing-library/react-native';

import {renderSiteDetail} from '../../support/siteScenarios';
import {pressButton} from '../../support/userActions';

it.each([
  ['Edit site', 'Edit site'],
  ['Edit configuration', 'Edit configuration'],
  ['History', /^History/],
  ['Priya Raman', 'Priya Raman, Customer'],
  ['Replace PMU', 'Replace PMU'],
])('opens %s', async (expectedHeading, buttonName) => {
  await renderSiteDetail();

  await pressButton(buttonName);

  expect(
    await screen.findByRole('heading', {name: expectedHeading}),
  ).toBeOnTheScreen();
});

it('pins a site at coordinates 0, 0', async () => {
  await renderSiteDetail({site: {lat: 0, lng: 0}});

  expect(screen.getByRole('img', {name: 'Map with 1 pin'})).toBeOnTheScreen();
});

it('shows No location for a site without coordinates', async () => {
  await renderSiteDetail();

  expect(screen.getByText('No location')).toBeOnTheScreen();
});
