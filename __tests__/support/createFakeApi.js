import {nanoid} from '@reduxjs/toolkit';

import ApiError from '../../src/api/ApiError';
import {pickSettings} from '../../src/pmu/settings';
import {createFakeRecords} from './createFakeRecords';
import {COMPANY, INSTALLER, LEAD} from './recordBuilders';

/** Without `status`, the error stands for a request that got no answer. */
export function buildApiError(code, status, fieldErrors) {
  return new ApiError({code, message: code, fieldErrors}, {status});
}

/**
 * An in-memory server for one company, with LEAD and INSTALLER, that has
 * accepted `items`. Any password signs in. Each `api` method is a jest.fn, so
 * a test can make it fail: `api.logIn.mockRejectedValue(buildApiError(…))`.
 */
export function createFakeApi({items = []} = {}) {
  const {records, getCursor, putRecord, applyItem, listChanges} =
    createFakeRecords();
  const sockets = new Set();
  const acceptedItems = [];

  // A token is its user's id.
  const methods = {
    logIn({email}) {
      const user = Object.values(records.users).find(
        candidate => candidate.email === email,
      );
      if (!user) {
        throw buildApiError('invalid_credentials', 401);
      }
      return {token: user.id, user};
    },
    logOut() {},
    requestPasswordReset() {},
    fetchCurrentUser: ({token}) => records.users[token],
    fetchChanges: ({since}) => ({
      changedRecords: listChanges(since),
      cursor: getCursor(),
      hasMore: false,
    }),
    sendOutboxItem({token, item: {id, kind, createdAt, payload}}) {
      if (!acceptedItems.some(item => item.id === id)) {
        checkBase(payload);
        acceptedItems.push({id, kind, createdAt, payload});
        applyItem(acceptedItems.at(-1), token);
      }
      return {id, changedRecords: listChanges()};
    },
  };

  const api = Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      jest.fn(async request => method(request)),
    ]),
  );

  const realtime = {
    openSocket: jest.fn(socket => {
      sockets.add(socket);
      return () => sockets.delete(socket);
    }),
  };

  function checkBase({siteId, baseConfigurationId}) {
    if (
      baseConfigurationId &&
      baseConfigurationId !== records.configurations[siteId].id
    ) {
      throw buildApiError('version_conflict', 409);
    }
  }

  function announceChange() {
    sockets.forEach(socket => socket.onAnnouncement());
  }

  /** Applies a teammate's `{kind, payload, createdAt?}` and announces it. */
  function acceptItem(item, user = INSTALLER) {
    const createdAt = new Date().toISOString();
    applyItem({id: nanoid(), createdAt, ...item}, user.id);
    announceChange();
  }

  /** A teammate changes `settings`, by default without the device. */
  function changeConfiguration(siteId, settings, confirmedDeviceVersion) {
    const configuration = records.configurations[siteId];
    const payload = {
      siteId,
      pmuSerial: records.sites[siteId].pmuSerial,
      fromVersion: configuration.version,
      baseConfigurationId: configuration.id,
      settings: pickSettings({...configuration, ...settings}),
      confirmedDeviceVersion,
    };
    acceptItem({kind: 'saveConfiguration', payload});
  }

  /** Delays calls of `api[name]` until the returned function is called. */
  function holdRequests(name) {
    let releaseRequests;
    const released = new Promise(resolve => (releaseRequests = resolve));
    api[name].mockImplementation(request =>
      released.then(() => methods[name](request)),
    );
    return releaseRequests;
  }

  /** Rejects calls of `api[name]` until the returned function is called. */
  function failRequests(name, error = buildApiError('unreachable')) {
    api[name].mockRejectedValue(error);
    return () => {
      api[name].mockImplementation(async request => methods[name](request));
    };
  }

  function putUser(user) {
    putRecord('users', user.id, user);
    announceChange();
  }

  putRecord('companies', COMPANY.id, COMPANY);
  [LEAD, INSTALLER].forEach(putUser);
  items.forEach(item => acceptItem(item, LEAD));

  return {
    api,
    realtime,
    records,
    acceptedItems,
    sockets,
    acceptItem,
    changeConfiguration,
    putUser,
    holdRequests,
    failRequests,
  };
}
