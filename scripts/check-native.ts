/** Checks what can be checked of the native projects without a platform SDK. */
import {
  findAutolinkingErrors,
  findCodegenErrors,
} from './check-native/checkLibraries';
import {
  findAndroidResourceErrors,
  findSyntaxErrors,
  findXcodeReferenceErrors,
} from './check-native/checkProjects';

const CHECKS: Record<string, () => string[]> = {
  Autolinking: findAutolinkingErrors,
  Codegen: findCodegenErrors,
  'XML, plist and JSON syntax': findSyntaxErrors,
  'Android resources': findAndroidResourceErrors,
  'Xcode project': findXcodeReferenceErrors,
};

for (const [checkName, findErrors] of Object.entries(CHECKS)) {
  const errors = findErrors();
  if (errors.length === 0) {
    console.log(`${checkName}: passed`);
  } else {
    console.error([`${checkName}: failed`, ...errors].join('\n  '));
    process.exitCode = 1;
  }
}
