// Builds the JavaScript of both release builds, with neither platform's SDK.
import {execFileSync} from 'node:child_process';
import {mkdirSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

import {
  readJsonFile,
  resolveProjectPath,
  runReactNativeCli,
} from './project.mjs';

const HERMESC_PATHS_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runMetro(platform, bundlePath) {
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also leave minification to Hermes.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function assertNoDevelopmentModules(bundlePath) {
  const developmentDirectory = resolveProjectPath('dev') + path.sep;
  const {sources} = readJsonFile(`${bundlePath}.map`);
  const modulePaths = sources.filter(source =>
    source.startsWith(developmentDirectory),
  );
  if (modulePaths.length > 0) {
    throw new Error(
      `${bundlePath} contains modules from dev/:\n${modulePaths.join('\n')}`,
    );
  }
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermescPath = resolveProjectPath(
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS_BY_HOST[process.platform],
  );
  execFileSync(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = resolveProjectPath('build/bundles', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  runMetro(platform, bundlePath);
  assertNoDevelopmentModules(bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${path.relative('.', bytecodePath)}: ${megabytes} MB`);
}
