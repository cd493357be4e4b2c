import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  listProjectFiles,
  parseXml,
  readPlist,
  readProjectFile,
  readXcodeObjects,
} from './projectFiles';
import { PROJECT_ROOT } from './reactNativeCli';

const ANDROID_SOURCE_DIRECTORY = 'android/app/src';
const SOURCE_DIRECTORIES = [
  ANDROID_SOURCE_DIRECTORY,
  'ios/Pagelight',
  'ios/Pagelight.xcodeproj',
];

/** `@type/name` in XML and `R.type.name` in Kotlin. */
const RESOURCE_REFERENCE_PATTERN =
  /(?:@|\bR\.)(bool|color|drawable|mipmap|string|style|xml)[/.](\w+)/g;
const VALUE_DEFINITION_PATTERN = /<(bool|color|string|style) name="(\w+)"/g;
const APPCOMPAT_RESOURCE_PREFIX = 'abc_';

function parseProjectFile(filePath: string): void {
  if (/\.(xml|storyboard|xcscheme|plist|xcprivacy)$/.test(filePath)) {
    parseXml(readProjectFile(filePath));
  }
  if (/\.(plist|xcprivacy)$/.test(filePath)) {
    readPlist(filePath);
  }
  if (/\.(json|xcstrings)$/.test(filePath)) {
    JSON.parse(readProjectFile(filePath));
  }
}

export function findSyntaxErrors(): string[] {
  return SOURCE_DIRECTORIES.flatMap(listProjectFiles).flatMap(filePath => {
    try {
      parseProjectFile(filePath);
      return [];
    } catch (error) {
      return [`${filePath}: ${error}`];
    }
  });
}

export function findAndroidResourceErrors(): string[] {
  const filePaths = listProjectFiles(ANDROID_SOURCE_DIRECTORY);
  const sourceText = filePaths
    .filter(filePath => /\.(xml|kt)$/.test(filePath))
    .map(readProjectFile)
    .join('\n');
  const definedResources = new Set([
    ...filePaths.map(filePath => {
      const { dir, name } = path.parse(filePath);
      const [type] = path.basename(dir).split('-');
      return `${type}/${name}`;
    }),
    ...[...sourceText.matchAll(VALUE_DEFINITION_PATTERN)].map(
      ([, type, name]) => `${type}/${name}`,
    ),
  ]);
  return [...sourceText.matchAll(RESOURCE_REFERENCE_PATTERN)]
    .filter(
      ([, type, name]) =>
        !name.startsWith(APPCOMPAT_RESOURCE_PREFIX) &&
        !definedResources.has(`${type}/${name}`),
    )
    .map(([reference]) => `${reference} is not defined`);
}

export function findXcodeReferenceErrors(): string[] {
  const objects = readXcodeObjects();
  const undefinedIds = Object.values(objects)
    .flatMap(({ children = [], files = [], fileRef }) => [
      ...children,
      ...files,
      ...(fileRef ? [fileRef] : []),
    ])
    .filter(id => !(id in objects));
  if (undefinedIds.length > 0) {
    return undefinedIds.map(id => `Object ${id} is not defined`);
  }

  // `pod install` creates the files of the Pods group.
  const groups = Object.values(objects).filter(
    object => object.isa === 'PBXGroup' && object.path !== 'Pods',
  );
  return groups
    .flatMap(group =>
      (group.children ?? [])
        .map(id => objects[id])
        .filter(
          child =>
            child.isa === 'PBXFileReference' && child.sourceTree === '<group>',
        )
        .map(child => path.join('ios', group.path ?? '', child.path ?? '')),
    )
    .filter(filePath => !existsSync(path.join(PROJECT_ROOT, filePath)))
    .map(filePath => `${filePath} does not exist`);
}
