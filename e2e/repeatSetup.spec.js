import {createFakePmu} from '../dev/fakes/fakePmu';
import {expect, test} from './support/fixtures';
import {pressButton} from './support/pageActions';
import {saveSetup, setUpPmu} from './support/setupActions';

/** Runs in the page. */
function trackScreenInput() {
  const counts = {screenTaps: 0, textEdits: 0};
  document.addEventListener('pointerdown', () => counts.screenTaps++, true);
  document.addEventListener('input', () => counts.textEdits++, true);
  return counts;
}

// Each NFC request starts with this prompt and takes one tap.
async function countNfcTaps(phone) {
  const prompts = await phone.nfc.getPrompts();
  return prompts.filter(text => text === 'Hold phone near the PMU').length;
}

/** Repeats the last setup for `pmu`, and returns the input that the app received. */
async function repeatSetup(phone, pmu) {
  const {page} = phone;
  const screenInput = await page.evaluateHandle(trackScreenInput);
  const initialNfcTapCount = await countNfcTaps(phone);

  await pressButton(page, 'Next PMU, same settings');
  await phone.presentTag(pmu);
  await saveSetup(phone, pmu);

  return {
    ...(await screenInput.jsonValue()),
    nfcTaps: (await countNfcTaps(phone)) - initialNfcTapCount,
  };
}

test('sets up three flats offline, the later ones in two screen taps and two NFC taps', async ({
  company,
  phone,
  page,
}) => {
  const pmus = ['PMU-000007', 'PMU-000008', 'PMU-000009'].map(serial =>
    createFakePmu({serial}),
  );
  await phone.signIn(company.installer);
  await phone.setConditions({isOnline: false});

  await setUpPmu(phone, pmus[0], {siteName: 'Flat 7'});
  const secondFlatInput = await repeatSetup(phone, pmus[1]);
  const thirdFlatInput = await repeatSetup(phone, pmus[2]);
  await pressButton(page, 'Done');
  await phone.setConditions({isOnline: true});

  expect(secondFlatInput).toEqual({screenTaps: 2, nfcTaps: 2, textEdits: 0});
  expect(thirdFlatInput).toEqual({screenTaps: 2, nfcTaps: 2, textEdits: 0});
  for (const name of [
    'Flat 7, Priya Raman, PMU-000007, Active, Synced',
    'Flat 8, Priya Raman, PMU-000008, Active, Synced',
    'Flat 9, Priya Raman, PMU-000009, Active, Synced',
  ]) {
    await expect(page.getByRole('button', {name})).toBeVisible();
  }
  expect(pmus.map(pmu => pmu.getSettings().maxLoadAmps)).toEqual([40, 40, 40]);
  expect((await company.fetchRecords()).customers).toHaveLength(1);
});
