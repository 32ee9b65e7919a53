// Checks android/ and ios/ as far as is possible without either platform's SDK.
import {findAndroidProblems} from './native/androidProject.mjs';
import {findIosProblems} from './native/iosProject.mjs';
import {findLibraryProblems} from './native/nativeLibraries.mjs';

const problems = [
  ...findAndroidProblems(),
  ...findIosProblems(),
  ...findLibraryProblems(),
];

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log(
    'android/ and ios/: project files, autolinking and codegen passed',
  );
}
