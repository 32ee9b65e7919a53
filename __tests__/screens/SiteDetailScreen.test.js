import {screen} from '@testing-library/react-native';

import {renderSiteDetail} from '../support/siteScenarios';
import {findHeading, pressButton} from '../support/userActions';

test.each([
  ['Edit site', 'Edit site'],
  ['Edit configuration', 'Edit configuration'],
  ['History', /^History/],
  ['Priya Raman', 'Priya Raman, Customer'],
  ['Replace PMU', 'Replace PMU'],
])('opens %s', async (expectedHeading, buttonName) => {
  await renderSiteDetail();

  await pressButton(buttonName);

  expect(await findHeading(expectedHeading)).toBeOnTheScreen();
});

test('pins a site at coordinates 0, 0', async () => {
  await renderSiteDetail({site: {lat: 0, lng: 0}});

  expect(screen.getByRole('img', {name: 'Map with 1 pin'})).toBeOnTheScreen();
});

test('copies the serial when it is pressed', async () => {
  const {services} = await renderSiteDetail();

  await pressButton('Copy serial PMU-7F21A9');

  expect(services.clipboard.getCopiedTexts()).toEqual(['PMU-7F21A9']);
});

test('shows No location for a site without coordinates', async () => {
  await renderSiteDetail();

  expect(screen.getByText('No location')).toBeOnTheScreen();
});
