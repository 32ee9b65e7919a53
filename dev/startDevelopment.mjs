import {spawn} from 'node:child_process';
import {parseArgs} from 'node:util';

import {ADDRESSES, assertAddressesAvailable} from './addresses.mjs';
import {
  developmentServer,
  fetchSimulatedPmus,
  startDevelopmentServer,
} from './developmentServer.mjs';
import {startPreviewServer} from './preview/previewServer.mjs';
import {stopProcess} from './server/childProcess.mjs';
import {startMailServer} from './server/mailServer.mjs';
import {TEST_LOGINS, TEST_PASSWORD} from './testLogins.mjs';

let metroProcess;

function startMetro() {
  const {host, port} = ADDRESSES.metro;
  metroProcess = spawn(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'start',
      `--host=${host}`,
      `--port=${port}`,
      '--no-interactive',
    ],
    // Metro's banner would push the addresses and logins off the screen.
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
}

/** The preview and the mail server run in this process and end with it. */
async function stopAndExit(exitCode) {
  await Promise.all([developmentServer.stop(), stopProcess(metroProcess)]);
  process.exit(exitCode);
}

function printInstructions() {
  const loginLines = TEST_LOGINS.map(
    ({email, role, companyName}) =>
      `  ${email.padEnd(24)}${companyName}, ${role}`,
  );
  console.log(`
Amptap is running. Ctrl-C stops it.

  App preview   ${ADDRESSES.preview.url}
  Server        ${ADDRESSES.server.url}
  Mail inbox    ${ADDRESSES.inbox.url}
  Metro         ${ADDRESSES.metro.url}

Test logins, all with the password ${TEST_PASSWORD}

${loginLines.join('\n')}

Open the preview, sign in, choose Scan and press "Tap a new PMU" beside the phone.
`);
}

async function startDevelopment() {
  const {values} = parseArgs({options: {reset: {type: 'boolean'}}});
  await assertAddressesAvailable();
  await startMailServer({
    smtpPort: ADDRESSES.smtp.port,
    inboxPort: ADDRESSES.inbox.port,
  });
  await startDevelopmentServer({shouldReset: values.reset});
  startMetro();
  await startPreviewServer({
    port: ADDRESSES.preview.port,
    apiUrl: ADDRESSES.server.url,
    pmus: await fetchSimulatedPmus(),
  });
  printInstructions();
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopAndExit(0));
}

startDevelopment().catch(error => {
  console.error(error.message);
  return stopAndExit(1);
});
