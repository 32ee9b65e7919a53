import {spawn} from 'node:child_process';

import {expect} from '@playwright/test';

import {stopProcess} from '../../dev/server/childProcess.mjs';
import {dropDatabase} from '../../dev/server/database.mjs';
import {
  findFreePort,
  generateDatabaseName,
} from '../../dev/server/testServer.mjs';

const PORT_VARIABLES = [
  'INBOX_PORT',
  'PREVIEW_PORT',
  'RCT_METRO_PORT',
  'SERVER_PORT',
  'SMTP_PORT',
];
const STARTUP_TIMEOUT_MS = 100000;

/** Runs the script of `npm run dev` on free ports and a database of its own. */
export async function spawnDevelopmentCommand() {
  const env = {
    ...process.env,
    DEV_DATABASE_NAME: generateDatabaseName(),
    DEV_HOST: '127.0.0.1',
  };
  for (const name of PORT_VARIABLES) {
    env[name] = await findFreePort();
  }
  const child = spawn(process.execPath, ['dev/startDevelopment.mjs'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', chunk => {
    output += chunk;
  });

  return {
    waitUntilRunning: () =>
      expect
        .poll(() => output, {timeout: STARTUP_TIMEOUT_MS})
        .toContain('Open the preview'),
    /** The first group of `pattern` in what the command has printed. */
    findPrintedValue: pattern => output.match(pattern)[1],
    async destroy() {
      await stopProcess(child, 'SIGINT');
      await dropDatabase(env.DEV_DATABASE_NAME);
    },
  };
}
