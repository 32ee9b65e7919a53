import fs from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumOnPath() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    )
    .find(candidatePath => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

/** Playwright's launch options for the machine's own Chromium. */
export function getChromiumLaunchOptions() {
  return {
    executablePath: process.env.CHROMIUM_PATH || findChromiumOnPath(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--disable-sync',
      '--disable-gpu',
      // A phone neither hints its glyphs nor uses subpixel antialiasing.
      '--font-render-hinting=none',
      '--disable-lcd-text',
    ],
  };
}
