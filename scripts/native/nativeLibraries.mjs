import {rmSync} from 'node:fs';

import {
  readJsonFile,
  resolveProjectPath,
  runReactNativeCli,
} from '../project.mjs';
import {findMissingFiles} from './projectFiles.mjs';

const CODEGEN_DIRECTORY = 'build/codegen';
const ANDROID_HEADER_DIRECTORY = `${CODEGEN_DIRECTORY}/android/app/build/generated/source/codegen/jni`;
const IOS_HEADER_DIRECTORY = `${CODEGEN_DIRECTORY}/build/generated/ios/ReactCodegen`;

function findUnlinkedPlatforms(packageName, configsByPlatform) {
  return ['android', 'ios']
    .filter(platform => !configsByPlatform[platform])
    .map(
      platform => `${packageName}: autolinking found no ${platform} project`,
    );
}

function findMissingHeaders(library) {
  const {codegenConfig} = readJsonFile(`${library.root}/package.json`);
  if (!codegenConfig || codegenConfig.includesGeneratedCode) {
    return [];
  }
  const {name} = codegenConfig;
  return findMissingFiles(library.name, [
    `${ANDROID_HEADER_DIRECTORY}/${name}.h`,
    `${IOS_HEADER_DIRECTORY}/${name}/${name}.h`,
  ]);
}

/** Runs autolinking and codegen, the first steps of both native builds. */
export function findLibraryProblems() {
  const {project, dependencies} = JSON.parse(runReactNativeCli(['config']));
  rmSync(resolveProjectPath(CODEGEN_DIRECTORY), {recursive: true, force: true});
  runReactNativeCli([
    'codegen',
    '--platform=all',
    `--outputPath=${CODEGEN_DIRECTORY}`,
  ]);

  return [
    ...findUnlinkedPlatforms('amptap', project),
    ...Object.values(dependencies).flatMap(library => [
      ...findUnlinkedPlatforms(library.name, library.platforms),
      ...findMissingHeaders(library),
    ]),
  ];
}
