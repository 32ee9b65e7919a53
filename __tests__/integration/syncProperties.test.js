import fc from 'fast-check';

import {createTeam, setUpRealServer, syncPhones} from '../support/realServer';
import {createSimulation} from '../support/simulation/createSimulation';
import {
  discardConflicts,
  drainOutboxes,
  expectAcceptedBasesCurrent,
  expectItemsAppliedOnce,
  expectNoItemLost,
  expectServerRecords,
  expectSyncedSettingsOnPmus,
  scanResetPmus,
} from '../support/simulation/finalChecks';
import {expectSavedValuesKept} from '../support/simulation/savedValues';
import {runStep, stepsArbitrary} from '../support/simulation/steps';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 25);
const SEEDS = Array.from(
  {length: SEED_COUNT},
  (_, index) => FIRST_SEED + index,
);

const PHONE_COUNT = 3;
// A new company costs six bcrypt runs, and an old one a longer first download.
const SEEDS_PER_COMPANY = 25;

const server = setUpRealServer();
let users;

async function checkGuarantees(steps) {
  const simulation = await createSimulation(server, users);
  try {
    // Each tap asserts that no unrecognised PMU or version is written.
    for (const [index, step] of steps.entries()) {
      await runStep(simulation, step, index + 1);
      expectSavedValuesKept(simulation);
    }
    await syncPhones(...simulation.phones);
    expectSavedValuesKept(simulation);
    expectNoItemLost(simulation);

    await drainOutboxes(simulation);
    await discardConflicts(simulation);
    await scanResetPmus(simulation);
    const records = await simulation.fetchRecords();
    expectAcceptedBasesCurrent(simulation);
    expectItemsAppliedOnce(simulation, records);
    expectSyncedSettingsOnPmus(simulation, records);
    for (const phone of simulation.phones) {
      await expectServerRecords(simulation, phone, records);
    }
  } finally {
    simulation.phones.forEach(phone => phone.stopApp());
  }
}

test.each(SEEDS)(
  'three phones keep the guarantees with seed %i',
  async seed => {
    if (!users || seed % SEEDS_PER_COMPANY === 0) {
      users = await createTeam(server, PHONE_COUNT);
    }

    await fc.assert(fc.asyncProperty(stepsArbitrary, checkGuarantees), {
      seed,
      numRuns: 1,
      unbiased: true,
      endOnFailure: true,
      includeErrorInReport: true,
    });
  },
);
