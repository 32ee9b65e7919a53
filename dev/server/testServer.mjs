import {randomBytes} from 'node:crypto';

import getPort from 'get-port';

import {createDatabase, dropDatabase, getDatabaseUrl} from './database.mjs';
import {createServerProcess} from './serverProcess.mjs';

export const findFreePort = () => getPort({host: '127.0.0.1'});

export const generateDatabaseName = () =>
  `amptap_test_${randomBytes(8).toString('hex')}`;

/**
 * Starts a server on a free port and an empty database of its own. Without
 * `smtpPort`, its email stays in the queue.
 */
export async function startTestServer({smtpPort, corsOrigins} = {}) {
  const databaseName = generateDatabaseName();
  await createDatabase(databaseName);
  const server = createServerProcess({
    databaseUrl: getDatabaseUrl(databaseName),
    port: await findFreePort(),
    smtpPort: smtpPort ?? (await findFreePort()),
    corsOrigins,
  });

  try {
    await server.runCommand('migrate');
    await server.start();
  } catch (error) {
    await dropDatabase(databaseName);
    throw error;
  }

  return {
    ...server,
    async destroy() {
      await server.kill();
      await dropDatabase(databaseName);
    },
  };
}
