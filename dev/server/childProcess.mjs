import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {promisify} from 'node:util';

/** Resolves with `{stdout, stderr}`; rejects on a non-zero exit status. */
export const runProgram = promisify(execFile);

/** Sends `signal` to `child`, if it is running, and waits for it to exit. */
export async function stopProcess(child, signal = 'SIGTERM') {
  const wasRunning = child?.kill(signal);
  if (wasRunning) {
    await once(child, 'exit');
  }
}
