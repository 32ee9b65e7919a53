import path from 'node:path';

import {readJsonFile} from '../project.mjs';
import {
  findMissingFiles,
  listPaths,
  parsePlistFile,
  parseXmlFile,
} from './projectFiles.mjs';
import {XCODE_PROJECT_PATH, parseXcodeProject} from './xcodeProject.mjs';

const APP_DIRECTORY = 'ios/Amptap';
const ASSET_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`;
const INFO_PLIST_PATH = `${APP_DIRECTORY}/Info.plist`;
const PRIVACY_MANIFEST_PATH = `${APP_DIRECTORY}/PrivacyInfo.xcprivacy`;
const APP_FONT_DIRECTORY = 'src/assets/fonts';
// CocoaPods copies the icon font into the app, but does not register it.
const ICON_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/ionicons/fonts';

function findUnbuiltFiles(builtFileNames) {
  return [
    ...listPaths(APP_DIRECTORY, '.swift'),
    ...listPaths(APP_FONT_DIRECTORY, '.ttf'),
    PRIVACY_MANIFEST_PATH,
  ]
    .filter(filePath => !builtFileNames.includes(path.basename(filePath)))
    .map(filePath => `${XCODE_PROJECT_PATH}: ${filePath} is in no build phase`);
}

function findVersionMismatches(configurations) {
  const {version} = readJsonFile('package.json');
  return configurations
    .filter(({buildSettings}) => buildSettings.MARKETING_VERSION !== version)
    .map(
      ({name}) =>
        `${XCODE_PROJECT_PATH}: MARKETING_VERSION of ${name} is not ${version}, the version in package.json`,
    );
}

function findFontMismatch(registeredNames) {
  const expectedNames = [APP_FONT_DIRECTORY, ICON_FONT_DIRECTORY]
    .flatMap(directory => listPaths(directory, '.ttf'))
    .map(fontPath => path.basename(fontPath));
  const expectedList = expectedNames.toSorted().join(', ');
  return registeredNames.toSorted().join(', ') === expectedList
    ? []
    : [`${INFO_PLIST_PATH}: UIAppFonts must list exactly ${expectedList}`];
}

function findMissingLaunchAssets(storyboardName) {
  const storyboardPath = `${APP_DIRECTORY}/${storyboardName}.storyboard`;
  const [resources] = parseXmlFile(storyboardPath).document[0].resources;
  return findMissingFiles(storyboardPath, [
    ...resources.image.map(({name}) => `${ASSET_DIRECTORY}/${name}.imageset`),
    ...resources.namedColor.map(
      ({name}) => `${ASSET_DIRECTORY}/${name}.colorset`,
    ),
  ]);
}

function findMissingCatalogImages() {
  return listPaths(ASSET_DIRECTORY, 'Contents.json').flatMap(contentsPath => {
    const {images = []} = readJsonFile(contentsPath);
    const imagePaths = images
      .filter(image => image.filename)
      .map(image => path.join(path.dirname(contentsPath), image.filename));
    return findMissingFiles(contentsPath, imagePaths);
  });
}

function assertPlistsParse(configurations) {
  parsePlistFile(PRIVACY_MANIFEST_PATH);
  for (const {buildSettings} of configurations) {
    parsePlistFile(`ios/${buildSettings.INFOPLIST_FILE}`);
    parsePlistFile(`ios/${buildSettings.CODE_SIGN_ENTITLEMENTS}`);
  }
}

export function findIosProblems() {
  const {filePaths, builtFileNames, configurations} = parseXcodeProject();
  assertPlistsParse(configurations);
  const infoPlist = parsePlistFile(INFO_PLIST_PATH);

  return [
    ...findMissingFiles(XCODE_PROJECT_PATH, filePaths),
    ...findUnbuiltFiles(builtFileNames),
    ...findVersionMismatches(configurations),
    ...findFontMismatch(infoPlist.UIAppFonts),
    ...findMissingLaunchAssets(infoPlist.UILaunchStoryboardName),
    ...findMissingCatalogImages(),
  ];
}
