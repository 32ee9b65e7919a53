import path from 'node:path';

import {readProjectFile} from '../project.mjs';
import {
  findMissingFiles,
  listPaths,
  parseXmlFile,
  readXmlText,
} from './projectFiles.mjs';

const SOURCE_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${SOURCE_DIRECTORY}/AndroidManifest.xml`;
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/res`;

// Names that start with "abc_" belong to AppCompat.
const APP_RESOURCE_PATTERN = /@[a-z]+\/(?!abc_)\w+/g;

/** Lists the resources that a file defines, such as "@color/brand". */
function listDefinedResources(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`@${type}/${path.parse(filePath).name}`];
  }
  const [resources] = parseXmlFile(filePath).resources;
  return Object.entries(resources).flatMap(([tagName, elements]) =>
    elements.map(element => `@${tagName}/${element.name}`),
  );
}

function findMissingResources() {
  const xmlPaths = listPaths(RESOURCE_DIRECTORY, '.xml');
  const imagePaths = listPaths(RESOURCE_DIRECTORY, '.png');
  const resources = [...xmlPaths, ...imagePaths].flatMap(listDefinedResources);

  return [MANIFEST_PATH, ...xmlPaths].flatMap(xmlPath =>
    (readXmlText(xmlPath).match(APP_RESOURCE_PATTERN) ?? [])
      .filter(reference => !resources.includes(reference))
      .map(reference => `${xmlPath}: resource ${reference} is not defined`),
  );
}

function findMissingClasses() {
  const [, namespace] = readProjectFile('android/app/build.gradle').match(
    /namespace "(.+)"/,
  );
  const [application] = parseXmlFile(MANIFEST_PATH).manifest[0].application;
  const classPaths = [application, ...application.activity].map(component => {
    const className = namespace + component['android:name'];
    return `${SOURCE_DIRECTORY}/java/${className.replaceAll('.', '/')}.kt`;
  });
  return findMissingFiles(MANIFEST_PATH, classPaths);
}

export function findAndroidProblems() {
  return [...findMissingResources(), ...findMissingClasses()];
}
