import {navigateTo} from './renderApp';
import {renderAppWithSite, SITE_ID} from './siteScenarios';
import {fillField, presentTag, pressButton} from './userActions';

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

export async function applyLive(services, tag, tapOptions) {
  await pressButton('Apply live');
  await presentTag(services, tag, tapOptions);
}
