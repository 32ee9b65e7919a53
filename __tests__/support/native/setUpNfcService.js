import {createNfcService} from '../../../src/services/nfc/nfcService';
import {installNativeNfc} from './nativeNfc';

/** Longer than any clean-up, and shorter than the wait for a tag. */
const CLEANUP_MS = 20000;

export const waitForCleanup = () => jest.advanceTimersByTimeAsync(CLEANUP_MS);

/** The real NFC service on a simulated native module. */
export function setUpNfcService(nativeOptions) {
  const nativeNfc = installNativeNfc(nativeOptions);
  const nfc = createNfcService();

  /** `outcome` resolves with `{result}` or `{error}`. */
  function startSession(
    onTag = tag => tag.id,
    controller = new AbortController(),
  ) {
    const options = {
      prompt: 'Hold phone near the PMU',
      signal: controller.signal,
      describeError: error => `Failed: ${error.code ?? error.message}`,
    };
    const outcome = nfc.runTagSession(options, onTag).then(
      result => ({result}),
      error => ({error}),
    );
    return {outcome, abort: () => controller.abort()};
  }

  async function startWaitingSession(onTag) {
    const session = startSession(onTag);
    await waitForCleanup();
    return session;
  }

  async function tapTag(tag, onTag) {
    const {outcome} = await startWaitingSession(onTag);
    nativeNfc.presentTag(tag);
    await waitForCleanup();
    return outcome;
  }

  return {nativeNfc, nfc, startSession, startWaitingSession, tapTag};
}
