import {FAILURE_CODES} from '../../constants/failureCodes';
import {NFC_PROMPTS} from '../../constants/pmuMessages';
import {findDevice} from '../../pmu/deviceRecord';
import PmuError from '../../pmu/PmuError';
import {checkSerial} from '../../pmu/writeConfiguration';
import {omitNullValues} from '../../utils/omitNullValues';
import {selectSerialByTagId} from '../drafts/draftSelectors';
import {commitOutboxItem} from '../outbox/outboxThunks';
import {selectSiteById} from '../records/recordSelectors';
import {selectActiveSiteBySerial} from '../sites/siteSelectors';
import {selectHasCompletedFirstDownload} from '../sync/syncSelectors';
import {runTagSession, toFailure} from './tagSession';

/**
 * Waits for a tap and resolves with `{failure}` or `{device, siteId}`.
 * `siteId` is the PMU's active site, which gets the reading, or null.
 * `device.reading` is null if an interrupted write erased the device record.
 *
 * @param {{signal: AbortSignal, expectedSerial?: string}} options With
 *   `expectedSerial`, any other PMU is a failure.
 */
export function scanPmu({signal, expectedSerial}) {
  return async (dispatch, getState, {services}) => {
    try {
      const device = await runTagSession(services.nfc, signal, tag =>
        readDevice(tag, getState, expectedSerial),
      );
      const site = selectActiveSiteBySerial(getState(), device.serial);
      if (!site && !selectHasCompletedFirstDownload(getState())) {
        return {failure: {code: FAILURE_CODES.downloadIncomplete}};
      }
      if (site && device.reading) {
        await dispatch(recordReading(site.id, device));
      }
      return {device, siteId: site?.id ?? null};
    } catch (error) {
      return {failure: toFailure(error)};
    }
  };
}

async function readDevice(tag, getState, expectedSerial) {
  const device =
    findDevice(await tag.readRecords()) ??
    findInterruptedDevice(getState(), tag.id);
  if (!device) {
    throw new PmuError(FAILURE_CODES.unsupportedTag);
  }
  if (expectedSerial) {
    checkSerial(device, expectedSerial);
  }
  tag.setPrompt(NFC_PROMPTS.read);
  return device;
}

function findInterruptedDevice(state, tagId) {
  const serial = selectSerialByTagId(state, tagId);
  return serial ? {serial, reading: null} : null;
}

export function recordReading(siteId, {serial, reading}) {
  return commitOutboxItem(state => ({
    kind: 'recordReading',
    payload: omitNullValues({
      siteId,
      pmuSerial: serial,
      reading,
      expectedDeviceVersion: selectSiteById(state, siteId)
        .confirmedConfiguration?.deviceVersion,
    }),
  }));
}
