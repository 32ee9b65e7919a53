import path from 'node:path';

import {runProgram} from './childProcess.mjs';

// npm scripts run in the repository root.
export const SERVER_BINARY_PATH = path.resolve('build/server/amptap-server');

export async function buildServer() {
  // Without -buildvcs=false, every commit links an unchanged server again.
  await runProgram(
    'go',
    [
      'build',
      '-buildvcs=false',
      '-o',
      SERVER_BINARY_PATH,
      './cmd/amptap-server',
    ],
    {cwd: 'server'},
  );
}
