import {spawn} from 'node:child_process';
import {createInterface} from 'node:readline';

import {runProgram, stopProcess} from './childProcess.mjs';
import {SERVER_BINARY_PATH} from './serverBinary.mjs';

const DEVELOPMENT_JWT_SECRET = 'development-only-secret-never-deploy-it';

function waitUntilListening(child, logLines) {
  return new Promise((resolve, reject) => {
    const startupLines = [];
    logLines.on('line', function handleStartupLine(line) {
      startupLines.push(line);
      if (line.includes('"msg":"listening"')) {
        logLines.off('line', handleStartupLine);
        resolve();
      }
    });
    child.once('error', reject);
    child.once('close', exitCode => {
      const summary = `amptap-server exited with status ${exitCode}`;
      reject(new Error([summary, ...startupLines].join('\n')));
    });
  });
}

/** Controls the binary that `buildServer` produced. It can be started again. */
export function createServerProcess({
  databaseUrl,
  host = '127.0.0.1',
  port,
  smtpPort,
  corsOrigins = [],
  onLogLine = () => {},
}) {
  const url = `http://${host}:${port}`;
  const env = {
    ...process.env,
    CORS_ORIGINS: corsOrigins.join(','),
    DATABASE_URL: databaseUrl,
    JWT_SECRET: DEVELOPMENT_JWT_SECRET,
    LISTEN_ADDRESS: `${host}:${port}`,
    MAIL_FROM: 'Amptap <no-reply@amptap.example>',
    PUBLIC_URL: url,
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
  };
  let child;

  return {
    url,
    databaseUrl,
    /** Runs a subcommand, such as `migrate`, and resolves with its stdout. */
    async runCommand(commandName, flags = {}) {
      const flagArguments = Object.entries(flags).map(
        ([name, value]) => `--${name}=${value}`,
      );
      const {stdout} = await runProgram(
        SERVER_BINARY_PATH,
        [commandName, ...flagArguments],
        {env},
      );
      return stdout;
    },
    async start() {
      child = spawn(SERVER_BINARY_PATH, ['serve'], {
        env,
        stdio: ['ignore', 'ignore', 'pipe'],
      });
      const logLines = createInterface({input: child.stderr});
      logLines.on('line', onLogLine);
      await waitUntilListening(child, logLines);
    },
    getPid: () => child.pid,
    stop: () => stopProcess(child),
    kill: () => stopProcess(child, 'SIGKILL'),
  };
}
