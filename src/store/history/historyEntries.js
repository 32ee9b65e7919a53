import {diffSettings} from '../../pmu/settings';
import {differsFromExpected} from '../../pmu/versions';

/**
 * @typedef {object} HistoryEntry One action on a site.
 * @property {string} id The id of the outbox item that made it.
 * @property {string} type An Event type, or 'configChanged'.
 * @property {string} at
 * @property {string} userId
 * @property {string} [outboxStatus] Set until the server has accepted it.
 * @property {number} [version]
 * @property {object} [diff] With `settings` and `appliedToDevice`, on 'created'
 *   and 'configChanged' entries.
 * The Event's optional fields (`note`, `pmuSerial`, …) are carried over.
 */

/** Returns a HistoryEntry for each action, newest first. */
export function buildHistoryEntries(history, outboxItems, userId) {
  const entries = listSyncedEntries(history);
  for (const item of outboxItems) {
    const details = describeOutboxItem(item);
    if (details && !entries.some(entry => entry.id === item.id)) {
      const {id, createdAt: at, status: outboxStatus} = item;
      entries.push({id, at, userId, outboxStatus, ...details});
    }
  }
  // The sort is stable, so entries with equal times keep their order of arrival.
  return entries
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at))
    .reverse();
}

/** Returns the server's entries in the order in which it accepted them. */
function listSyncedEntries({configChanges, events}) {
  const entriesById = new Map(events.map(event => [event.id, event]));
  for (const change of configChanges) {
    entriesById.set(change.id, mergeChange(change, entriesById.get(change.id)));
  }
  return [...entriesById.values()].sort((first, second) =>
    first.updatedAt < second.updatedAt ? -1 : 1,
  );
}

/** A ConfigChange and the Event of the same action share their id. */
function mergeChange(change, event) {
  return {
    ...event,
    id: change.id,
    type: event?.type === 'created' ? 'created' : 'configChanged',
    at: change.createdAt,
    updatedAt: change.updatedAt,
    userId: change.userId,
    version: change.toVersion,
    diff: change.diff,
    settings: change.settings,
    appliedToDevice: change.appliedToDevice,
  };
}

function describeOutboxItem({kind, payload, baseSettings}) {
  const {pmuSerial, previousPmuSerial, note} = payload;
  switch (kind) {
    case 'createSite':
      return {
        type: 'created',
        version: payload.version,
        pmuSerial,
        ...describeSettings(null, payload),
      };
    case 'saveConfiguration':
      return {
        type: 'configChanged',
        version: payload.fromVersion + 1,
        ...describeSettings(baseSettings, payload),
      };
    case 'confirmConfiguration':
      return {
        type: 'configApplied',
        deviceVersion: payload.confirmedDeviceVersion,
      };
    case 'recordReading':
      return payload.followsWrite ? null : describeReading(payload);
    case 'replacePmu':
      return {type: 'pmuReplaced', previousPmuSerial, pmuSerial};
    case 'decommissionSite':
      return {type: 'decommissioned', note};
    case 'recordSyncFailure':
      return {type: 'syncFailed', note};
    default:
      return null;
  }
}

function describeSettings(baseSettings, {settings, confirmedDeviceVersion}) {
  return {
    settings,
    diff: diffSettings(baseSettings, settings),
    appliedToDevice: confirmedDeviceVersion !== undefined,
    deviceVersion: confirmedDeviceVersion,
  };
}

function describeReading({pmuSerial, reading, expectedDeviceVersion}) {
  return {
    type: 'scanned',
    pmuSerial,
    pmuStatus: reading.status,
    deviceVersion: reading.reportedDeviceVersion,
    mismatched: differsFromExpected(
      reading.reportedDeviceVersion,
      expectedDeviceVersion,
    ),
  };
}
