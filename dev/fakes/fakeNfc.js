import NfcError, {NFC_ERROR_CODES} from '../../src/pmu/NfcError';
import {createEmitter} from './emitter';
import {createFakeTap} from './fakeTap';

export function createFakeNfc() {
  const availabilityChanges = createEmitter();
  const prompts = [];
  let availability = 'enabled';
  let queuedTaps = [];
  let nextErrorCode = null;
  let openSession = null;
  let sessionQueue = Promise.resolve();
  let settingsOpenCount = 0;

  const isWaitingForTag = () => openSession !== null && !openSession.tap;

  function assertCanStart(signal) {
    if (signal?.aborted) {
      throw new NfcError(NFC_ERROR_CODES.cancelled);
    }
    if (availability !== 'enabled') {
      throw new NfcError(availability);
    }
    if (nextErrorCode) {
      const error = new NfcError(nextErrorCode);
      nextErrorCode = null;
      throw error;
    }
  }

  function deliverNextTap() {
    if (isWaitingForTag() && queuedTaps.length > 0) {
      openSession.tap = queuedTaps.shift();
      openSession.onTap(openSession.tap);
    }
  }

  function setPrompt(text) {
    prompts.push(text);
  }

  async function runCallback(tap, describeError, onTag) {
    try {
      return await onTag({...tap.connect(), setPrompt});
    } catch (error) {
      setPrompt(describeError?.(error));
      throw error;
    }
  }

  async function runSession({prompt, signal, describeError}, onTag) {
    assertCanStart(signal);
    setPrompt(prompt);
    try {
      return await new Promise((resolve, reject) => {
        const session = {
          tap: null,
          onTap: tap =>
            runCallback(tap, describeError, onTag).then(resolve, reject),
          fail(code) {
            if (session.tap) {
              session.tap.disconnect(code);
            } else {
              reject(new NfcError(code));
            }
          },
        };
        signal?.addEventListener('abort', () =>
          session.fail(NFC_ERROR_CODES.cancelled),
        );
        openSession = session;
        deliverNextTap();
      });
    } finally {
      openSession.tap?.disconnect(NFC_ERROR_CODES.cancelled);
      openSession = null;
    }
  }

  return {
    getAvailability: async () => availability,
    subscribeToAvailability: availabilityChanges.subscribe,
    async openSettings() {
      settingsOpenCount += 1;
    },
    runTagSession(options, onTag) {
      const result = sessionQueue.then(() => runSession(options, onTag));
      sessionQueue = Promise.allSettled([result]);
      return result;
    },

    /** One tap, consumed by the waiting session or else by the next one. */
    presentTag(tag, tapOptions) {
      queuedTaps.push(createFakeTap(tag, tapOptions));
      deliverNextTap();
    },
    clearTaps() {
      queuedTaps = [];
    },
    resumeTap: () => openSession?.tap?.resume(),
    /** Fails the waiting session, or else the next one. */
    failNextSession(code) {
      if (isWaitingForTag()) {
        openSession.fail(code);
      } else {
        nextErrorCode = code;
      }
    },
    setAvailability(nextAvailability) {
      availability = nextAvailability;
      if (availability !== 'enabled') {
        openSession?.fail(availability);
      }
      availabilityChanges.emit(availability);
    },
    isWaitingForTag,
    isSessionOpen: () => openSession !== null,
    getPrompts: () => [...prompts],
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
