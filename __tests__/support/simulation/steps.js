import fc from 'fast-check';

import {selectPendingChanges} from '../../../src/store/outbox/outboxSelectors';
import {selectActiveSites} from '../../../src/store/sites/siteSelectors';
import {waitUntilIdle} from '../realServer';
import {GENERAL_ACTIONS, SITE_ACTIONS} from './actions';

const MIN_STEP_COUNT = 20;
// A step's number is the value that it types, so it must stay a valid setting.
const MAX_STEP_COUNT = 60;

const ACTION_WEIGHTS = {
  applyLive: 10,
  applyPending: 8,
  saveWithoutDevice: 8,
  scanPmu: 5,
  renameSite: 3,
  replacePmu: 2,
  decommissionSite: 1,
  renameCustomer: 1,
  deleteCustomer: 1,
  resetPmu: 1,
  goOffline: 6,
  loseResponses: 3,
  failRequests: 2,
  pullWithoutReplay: 3,
  correctSetup: 2,
  syncPhone: 8,
  restartApp: 3,
};

const index = fc.nat(5);

const tapFault = fc.oneof(
  {weight: 6, arbitrary: fc.constant({})},
  {
    weight: 2,
    arbitrary: fc.record({
      // 'afterWrite' ends as 'reconnect' does, after 3 s of polling.
      leavesAt: fc.constantFrom(
        'read',
        'beforeWrite',
        'duringWrite',
        'reconnect',
      ),
    }),
  },
  // The app is killed at the pause.
  fc.record({pausesAt: fc.constantFrom('write', 'confirm')}),
);

export const stepsArbitrary = fc.array(
  fc.record({
    action: fc.oneof(
      ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
        weight,
        arbitrary: fc.constant(action),
      })),
    ),
    phoneIndex: index,
    siteIndex: index,
    pmuIndex: index,
    customerIndex: index,
    settingName: fc.constantFrom('maxLoadAmps', 'backupReservePct'),
    tapFault,
    tapsAnyPmu: fc.constantFrom(false, false, false, true),
    confirmsRetry: fc.constantFrom(true, true, true, false),
  }),
  {minLength: MIN_STEP_COUNT, maxLength: MAX_STEP_COUNT, size: 'max'},
);

const pickElement = (elements, elementIndex) =>
  elements[elementIndex % elements.length];

/** Runs the step and every request that follows from it, so a seed repeats. */
export async function runStep(simulation, step, stepNumber) {
  const phone = pickElement(simulation.phones, step.phoneIndex);
  const sites = phone
    .select(selectActiveSites)
    .filter(({pmuSerial}) => simulation.findPmu(pmuSerial));
  const site = pickElement(sites, step.siteIndex);
  const actions = {...GENERAL_ACTIONS, ...(site && SITE_ACTIONS)};
  const runAction = actions[step.action] ?? GENERAL_ACTIONS.scanPmu;

  await runAction({
    simulation,
    step,
    stepNumber,
    phone,
    site,
    pmu: pickElement(simulation.pmus, step.pmuIndex),
    customerId: pickElement(simulation.customerIds, step.customerIndex),
  });
  for (const item of phone.select(selectPendingChanges)) {
    simulation.queuedItems.set(item.id, item);
  }
  await waitUntilIdle(phone);
}
