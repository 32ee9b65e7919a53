import NfcManager, {NfcTech} from 'react-native-nfc-manager';

import NfcError, {NFC_ERROR_CODES} from '../../pmu/NfcError';
import {delay, withTimeout} from '../timing';
import {createNdefTag} from './ndefTag';
import {getAvailability} from './nfcAvailability';
import {translateNfcError} from './translateNfcError';

// iOS ends a request after 60 s. Android would wait indefinitely.
const TAG_TIMEOUT = {durationMs: 60000, code: NFC_ERROR_CODES.timeout};
const CALL_TIMEOUT = {durationMs: 5000, code: NFC_ERROR_CODES.busy};
const MAX_CANCEL_ATTEMPTS = 5;
const CANCEL_RETRY_DELAY_MS = 100;

function limitDuration(promise, {durationMs, code} = CALL_TIMEOUT) {
  return withTimeout(promise, durationMs, new NfcError(code));
}

// Android ignores a cancellation that reaches it before the request does.
async function cancelRequest(request) {
  const settlement = Promise.allSettled([request]).then(() => true);
  for (let attempt = 0; attempt < MAX_CANCEL_ATTEMPTS; attempt += 1) {
    await NfcManager.cancelTechnologyRequest();
    const hasSettled = await Promise.race([
      settlement,
      delay(CANCEL_RETRY_DELAY_MS),
    ]);
    if (hasSettled) {
      return;
    }
  }
}

// The session already has its result, and the remaining steps must still run.
async function runCleanupStep(step) {
  try {
    await limitDuration(step());
  } catch {}
}

/**
 * One NFC request. `run` settles before `close` starts, because iOS takes
 * seconds to dismiss its sheet and a confirmed write must be stored at once.
 */
export function createTagSession(reader, {prompt, describeError}) {
  let endError = null;
  let hasAcquiredReader = false;
  let request = null;
  let rejectInterruption;
  const interruption = new Promise((_, reject) => {
    rejectInterruption = reject;
  });

  /** Rejects the current reader call, and every later one, with `code`. */
  function interrupt(code) {
    endError ??= new NfcError(code);
    rejectInterruption(endError);
  }

  async function callReader(operation, timeout) {
    if (endError) {
      throw endError;
    }
    try {
      const outcome = Promise.race([operation(), interruption]);
      return await limitDuration(outcome, timeout);
    } catch (error) {
      throw translateNfcError(error);
    }
  }

  function acquireReader() {
    hasAcquiredReader = true;
    return reader.acquire();
  }

  function requestTag() {
    request = NfcManager.requestTechnology(NfcTech.Ndef, {
      alertMessage: prompt,
    });
    return request;
  }

  async function connectTag() {
    const availability = await callReader(getAvailability);
    if (availability !== 'enabled') {
      throw new NfcError(NFC_ERROR_CODES[availability]);
    }
    await callReader(acquireReader);
    const technology = await callReader(requestTag, TAG_TIMEOUT);
    const tagInfo = await callReader(() =>
      NfcManager.getTag({readNdef: false}),
    );
    await callReader(() => reader.assertNdefConnection(technology, tagInfo));
    return createNdefTag(tagInfo.id, callReader);
  }

  /**
   * Waits for `readerIdle`, then for a tag, and returns `onTag`'s result. Once
   * `onTag` runs, an interruption reaches it through its tag calls, because only
   * it knows whether a write has started.
   */
  async function run(readerIdle, onTag) {
    const tag = await Promise.race([readerIdle.then(connectTag), interruption]);
    return onTag(tag);
  }

  /** Frees the reader. `error` is the reason that `run` rejected, if it did. */
  async function close(error) {
    interrupt(NFC_ERROR_CODES.cancelled);
    if (request && error) {
      await runCleanupStep(() => reader.showError(describeError(error)));
    }
    if (request) {
      await runCleanupStep(() => cancelRequest(request));
    }
    if (hasAcquiredReader) {
      await reader.release();
    }
  }

  return {run, interrupt, close};
}
