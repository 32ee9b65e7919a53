import {NavigationContainer} from '@react-navigation/native';
import {fireEvent, render, screen} from '@testing-library/react-native';

import {createFakeServices} from '../../../dev/fakes/fakeServices';
import PrivacyPolicyLink from '../../../src/components/account/PrivacyPolicyLink';
import AppThemeProvider from '../../../src/components/AppThemeProvider';
import ToastHost from '../../../src/components/ToastHost';
import {ServicesContext} from '../../../src/hooks/useServices';

function renderLink(privacyPolicyUrl) {
  const services = {...createFakeServices(), appConfig: {privacyPolicyUrl}};
  render(
    <ServicesContext value={services}>
      <AppThemeProvider>
        <PrivacyPolicyLink />
        <NavigationContainer>
          <ToastHost />
        </NavigationContainer>
      </AppThemeProvider>
    </ServicesContext>,
  );
  return services;
}

test('opens privacyPolicyUrl', () => {
  const {links} = renderLink('https://firm.example/privacy');

  fireEvent.press(screen.getByRole('link', {name: 'Privacy policy'}));

  expect(links.getOpenedUrls()).toEqual(['https://firm.example/privacy']);
});

test('shows the URL when no app can open it', async () => {
  const {links} = renderLink('https://firm.example/privacy');
  links.setFailing(true);

  fireEvent.press(screen.getByRole('link', {name: 'Privacy policy'}));

  expect(
    await screen.findByText("Can't open https://firm.example/privacy"),
  ).toBeOnTheScreen();
});

test('renders no link when privacyPolicyUrl is empty', () => {
  renderLink('');

  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});
