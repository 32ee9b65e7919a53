import {ADDRESSES} from './addresses.mjs';
import {loadDemoData} from './demo/loadDemoData.mjs';
import {createCompany} from './server/accounts.mjs';
import {signIn} from './server/apiSession.mjs';
import {
  createDatabase,
  dropDatabase,
  fetchDatabaseComment,
  getDatabaseUrl,
  setDatabaseComment,
} from './server/database.mjs';
import {derivePmuState} from './server/pmuStates.mjs';
import {buildServer} from './server/serverBinary.mjs';
import {createServerProcess} from './server/serverProcess.mjs';
import {DEMO_COMPANY, EMPTY_COMPANY, TEST_LOGINS} from './testLogins.mjs';

const DATABASE_NAME = process.env.DEV_DATABASE_NAME || 'amptap_development';
/** Set last, so that an interrupted load starts again from an empty database. */
const LOADED_COMMENT = 'Amptap demo data loaded';

function printServerProblem(logLine) {
  if (!logLine.includes('"level":"INFO"')) {
    console.error(`[server] ${logLine}`);
  }
}

export const developmentServer = createServerProcess({
  databaseUrl: getDatabaseUrl(DATABASE_NAME),
  host: ADDRESSES.server.host,
  port: ADDRESSES.server.port,
  smtpPort: ADDRESSES.smtp.port,
  corsOrigins: [
    ADDRESSES.preview.url,
    `http://localhost:${ADDRESSES.preview.port}`,
  ],
  onLogLine: printServerProblem,
});

export async function startDevelopmentServer({shouldReset}) {
  const needsDemoData =
    shouldReset ||
    (await fetchDatabaseComment(DATABASE_NAME)) !== LOADED_COMMENT;
  if (needsDemoData) {
    await dropDatabase(DATABASE_NAME);
    await createDatabase(DATABASE_NAME);
  }

  console.log('Building the server…');
  await buildServer();
  await developmentServer.runCommand('migrate');
  await developmentServer.start();

  if (needsDemoData) {
    console.log('Loading the demo data…');
    const members = await createCompany(developmentServer, DEMO_COMPANY);
    await loadDemoData(developmentServer, members);
    await createCompany(developmentServer, EMPTY_COMPANY);
    await setDatabaseComment(DATABASE_NAME, LOADED_COMMENT);
  }
}

/** One `{label, state}` for each PMU that the test logins' sites have. */
export async function fetchSimulatedPmus() {
  const pmusBySerial = new Map();
  for (const login of TEST_LOGINS) {
    const user = await signIn(developmentServer, login).catch(() => null);
    if (!user) {
      console.warn(
        `The test login ${login.email} was changed or removed; "npm run dev -- --reset" restores the demo data.`,
      );
      continue;
    }
    const {sites, pmus} = await user.fetchRecords();
    for (const site of sites) {
      const isActive = site.status === 'active';
      if (isActive || !pmusBySerial.has(site.pmuSerial)) {
        pmusBySerial.set(site.pmuSerial, {
          label: isActive ? site.name : `${site.name} (past)`,
          state: derivePmuState(site, pmus),
        });
      }
    }
  }
  const collator = new Intl.Collator('en', {numeric: true});
  return [...pmusBySerial.values()].sort((first, second) =>
    collator.compare(first.label, second.label),
  );
}
