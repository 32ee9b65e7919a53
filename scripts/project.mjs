import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';

/** Resolves `segments` against the repository's root directory. */
export function resolveProjectPath(...segments) {
  return path.resolve(import.meta.dirname, '..', ...segments);
}

export function readProjectFile(filePath) {
  return readFileSync(resolveProjectPath(filePath), 'utf8');
}

export function readJsonFile(filePath) {
  return JSON.parse(readProjectFile(filePath));
}

/** Returns the command's standard output, and throws if the command fails. */
export function runReactNativeCli(cliArguments) {
  const cliPath = resolveProjectPath('node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...cliArguments], {
    cwd: resolveProjectPath(),
    encoding: 'utf8',
  });
}
