import {createFakeServices} from '../../dev/fakes/fakeServices';
import {signIn} from '../../src/store/auth/authThunks';
import {createFakeApi} from './createFakeApi';
import {createTestPhone} from './createTestPhone';
import {buildCustomerItem, buildSiteItem, LEAD} from './recordBuilders';

export const SITE_ID = 'site-1';

/** Runs every promise and timer that is due within `durationMs`. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export async function signInAs(phone, user) {
  await phone.dispatch(signIn({email: user.email, password: 'any password'}));
  await advanceTime();
}

/**
 * Signs a store in as LEAD, on fake timers and an in-memory server that has
 * accepted `items`: by default one Synced site at version 3.
 */
export async function startStore({
  items = [buildCustomerItem(), buildSiteItem()],
  server = createFakeApi({items}),
} = {}) {
  jest.useFakeTimers();
  const {api, realtime} = server;
  const phone = createTestPhone({...createFakeServices(), api, realtime});
  await advanceTime();
  await signInAs(phone, LEAD);
  return {phone, server};
}
