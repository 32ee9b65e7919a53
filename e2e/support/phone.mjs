import {presentTag} from './presentTag.mjs';

const FAKE_NAMES = [
  'appState',
  'clipboard',
  'haptics',
  'links',
  'location',
  'network',
  'nfc',
  'sharing',
  'storage',
];

/** An object whose methods call the same methods of a fake in `page`. */
function createFakeProxy(page, fakeName) {
  function callMethod(methodName, args) {
    return page.evaluate(
      call =>
        window.simulator.fakes[call.fakeName][call.methodName](...call.args),
      {fakeName, methodName, args},
    );
  }

  return new Proxy(
    {},
    {
      get:
        (_target, methodName) =>
        (...args) =>
          callMethod(methodName, args),
    },
  );
}

/** Starts the app in `page` and returns the controls of the simulated phone. */
export async function startPhone(page, {previewUrl, apiUrl}) {
  const getTab = name => page.getByRole('tab', {name});

  async function restartApp() {
    await page.goto(
      `${previewUrl}/phone.html?${new URLSearchParams({apiUrl})}`,
    );
    await page.waitForFunction(() => 'simulator' in window);
  }

  async function submitSignIn({email, password}) {
    await page.getByRole('textbox', {name: 'Email'}).fill(email);
    await page.getByRole('textbox', {name: 'Password'}).fill(password);
    await page.getByRole('button', {name: 'Sign in'}).click();
  }

  await restartApp();

  return {
    ...Object.fromEntries(
      FAKE_NAMES.map(name => [name, createFakeProxy(page, name)]),
    ),
    page,
    restartApp,
    submitSignIn,
    async signIn(user) {
      await submitSignIn(user);
      await getTab('Installations').waitFor();
    },
    openTab: name => getTab(name).click(),
    presentTag: (tag, tapOptions) => presentTag(page, tag, tapOptions),
    setConditions: conditions =>
      page.evaluate(
        changes => window.simulator.setConditions(changes),
        conditions,
      ),
  };
}
