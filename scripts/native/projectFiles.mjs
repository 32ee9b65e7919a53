import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';

import {XMLParser, XMLValidator} from 'fast-xml-parser';
import plist from 'plist';

import {readProjectFile, resolveProjectPath} from '../project.mjs';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** Returns the text of an XML file, and throws unless it is well-formed. */
export function readXmlText(filePath) {
  const text = readProjectFile(filePath);
  const {err: error} = XMLValidator.validate(text);
  if (error) {
    throw new Error(`${filePath}:${error.line}: ${error.msg}`);
  }
  return text;
}

/** Child elements are arrays, keyed by tag name. Attributes are strings. */
export function parseXmlFile(filePath) {
  return xmlParser.parse(readXmlText(filePath));
}

export function parsePlistFile(filePath) {
  return plist.parse(readXmlText(filePath));
}

/** Lists the entries under `directory`, at any depth, that end in `suffix`. */
export function listPaths(directory, suffix) {
  return readdirSync(resolveProjectPath(directory), {recursive: true})
    .filter(entry => entry.endsWith(suffix))
    .map(entry => path.join(directory, entry));
}

export function findMissingFiles(referrerPath, filePaths) {
  return filePaths
    .filter(filePath => !existsSync(resolveProjectPath(filePath)))
    .map(filePath => `${referrerPath}: ${filePath} does not exist`);
}
