import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import { NATIVE_LIBRARIES } from './nativeLibraries';
import {
  PROJECT_ROOT,
  readAutolinkedLibraries,
  runReactNativeScript,
} from './reactNativeCli';

const CODEGEN_DIRECTORY = path.join(PROJECT_ROOT, 'build/codegen');

export function findAutolinkingErrors(): string[] {
  const linkedLibraries = readAutolinkedLibraries();
  const missingErrors = Object.keys(NATIVE_LIBRARIES).flatMap(name =>
    (['android', 'ios'] as const)
      .filter(platform => !linkedLibraries[name]?.platforms[platform])
      .map(platform => `${name} is not linked on ${platform}`),
  );
  const unexpectedErrors = Object.keys(linkedLibraries)
    .filter(name => !(name in NATIVE_LIBRARIES))
    .map(name => `${name} is linked but is not in NATIVE_LIBRARIES`);
  return [...missingErrors, ...unexpectedErrors];
}

export function findCodegenErrors(): string[] {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${CODEGEN_DIRECTORY}`,
  ]);
  return Object.values(NATIVE_LIBRARIES)
    .filter(specName => specName !== null)
    .flatMap(specName => [
      `android/app/build/generated/source/codegen/jni/${specName}.h`,
      `build/generated/ios/ReactCodegen/${specName}/${specName}.h`,
    ])
    .filter(headerPath => !existsSync(path.join(CODEGEN_DIRECTORY, headerPath)))
    .map(headerPath => `${headerPath} was not generated`);
}
