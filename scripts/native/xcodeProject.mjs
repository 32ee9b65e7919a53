import path from 'node:path';

import xcode from 'xcode';

import {resolveProjectPath} from '../project.mjs';

export const XCODE_PROJECT_PATH = 'ios/Amptap.xcodeproj/project.pbxproj';

// `pod install` and the build create the files of these groups.
const GENERATED_GROUPS = ['Frameworks', 'Pods', 'Products'];

const removeQuotes = (value = '') => value.replaceAll('"', '');

/** Parses the Xcode project. It throws if an object reference is dangling. */
export function parseXcodeProject() {
  const {objects, rootObject} = xcode
    .project(resolveProjectPath(XCODE_PROJECT_PATH))
    .parseSync().hash.project;
  const objectsById = Object.assign({}, ...Object.values(objects));

  function getObject(id) {
    if (!objectsById[id]) {
      throw new Error(`${XCODE_PROJECT_PATH}: object ${id} is not defined`);
    }
    return objectsById[id];
  }

  const getObjects = references =>
    references.map(({value}) => getObject(value));

  function listFilePaths(node, parentDirectory) {
    if (GENERATED_GROUPS.includes(node.name ?? node.path)) {
      return [];
    }
    const nodePath = path.join(parentDirectory, removeQuotes(node.path));
    return node.children
      ? getObjects(node.children).flatMap(child =>
          listFilePaths(child, nodePath),
        )
      : [nodePath];
  }

  const project = getObject(rootObject);
  const [target] = getObjects(project.targets);
  const {buildConfigurations} = getObject(target.buildConfigurationList);

  return {
    filePaths: listFilePaths(getObject(project.mainGroup), 'ios'),
    builtFileNames: getObjects(target.buildPhases)
      .flatMap(phase => getObjects(phase.files))
      .map(({fileRef}) => path.basename(removeQuotes(getObject(fileRef).path))),
    configurations: getObjects(buildConfigurations),
  };
}
