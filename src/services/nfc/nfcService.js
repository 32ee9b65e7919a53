import {NFC_ERROR_CODES} from '../../pmu/NfcError';
import {getAvailability, subscribeToAvailability} from './nfcAvailability';
import {createNfcReader} from './nfcReader';
import {createTagSession} from './tagSession';

export function createNfcService() {
  const reader = createNfcReader();
  // Both platforms allow one request at a time.
  let readerIdle = Promise.resolve();

  function runTagSession({signal, ...sheetOptions}, onTag) {
    const session = createTagSession(reader, sheetOptions);
    const result = session.run(readerIdle, onTag);

    const cancelSession = () => session.interrupt(NFC_ERROR_CODES.cancelled);
    signal?.addEventListener('abort', cancelSession);
    if (signal?.aborted) {
      cancelSession();
    }
    const unsubscribe = subscribeToAvailability(availability => {
      if (availability === 'disabled') {
        session.interrupt(NFC_ERROR_CODES.disabled);
      }
    });

    const cleanup = result
      .finally(unsubscribe)
      .then(() => session.close(), session.close);
    readerIdle = readerIdle.then(() => cleanup);
    return result;
  }

  return {
    getAvailability,
    subscribeToAvailability,
    openSettings: reader.openSettings,
    runTagSession,
  };
}
