import {fireEventAsync, screen, within} from '@testing-library/react-native';

import {renderSiteDetail} from '../support/siteScenarios';
import {pressButton} from '../support/userActions';

function listAncestors(element) {
  return element.parent
    ? [element.parent, ...listAncestors(element.parent)]
    : [];
}

test("leaves the map's own controls outside its label", async () => {
  await renderSiteDetail({site: {lat: 51.4545, lng: -2.5879}});

  const label = screen.getByRole('img', {name: 'Map with 1 pin'});
  expect(screen.getByTestId('map')).toBeOnTheScreen();
  expect(within(label).queryByTestId('map')).not.toBeOnTheScreen();
});

test('hides the screen behind a dialog from VoiceOver', async () => {
  await renderSiteDetail();
  const heading = screen.getByRole('heading', {name: 'Live info'});

  await pressButton('Mark decommissioned');

  const isHidden = listAncestors(heading).some(
    ({props}) => props.accessibilityElementsHidden,
  );
  expect(isHidden).toBe(true);
});

test("ignores VoiceOver's escape gesture while a dialog is saving", async () => {
  const {services} = await renderSiteDetail();
  await pressButton('Mark decommissioned');
  jest
    .spyOn(services.storage, 'setMany')
    .mockReturnValue(new Promise(() => {}));
  await pressButton('Decommission');

  await fireEventAsync(
    screen.getByText('Decommission this site?'),
    'accessibilityEscape',
  );

  expect(screen.getByText('Decommission this site?')).toBeOnTheScreen();
});
