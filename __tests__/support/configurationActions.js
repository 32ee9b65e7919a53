import {act, screen} from '@testing-library/react-native';

import {navigateTo} from './renderApp';
import {renderAppWithSite, SITE_ID} from './siteScenarios';
import {fillField, pressButton} from './userActions';

export const findHeading = name => screen.findByRole('heading', {name});

export function openEditor() {
  return navigateTo('EditConfiguration', {siteId: SITE_ID});
}

/** Opens Edit configuration with renderAppWithSite's `options`. */
export async function renderEditor(options) {
  const app = await renderAppWithSite(options);
  await openEditor();
  return app;
}

/** Raises the max load from 32 A to 40 A, without saving. */
export async function renderChangedEditor() {
  const app = await renderEditor();
  await fillField('Max load', '40');
  return app;
}

export async function presentTag(services, tag, tapOptions) {
  await act(async () => services.nfc.presentTag(tag, tapOptions));
}

export async function applyLive(services, tag, tapOptions) {
  await pressButton('Apply live');
  await presentTag(services, tag, tapOptions);
}
