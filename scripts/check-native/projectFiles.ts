import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parsePbxproj } from '@bacons/xcode/json';
import { XMLParser } from 'fast-xml-parser';
import { parse as parsePlist, type PlistValue } from 'plist';
import { PROJECT_ROOT } from './reactNativeCli';

export interface XcodeObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  buildSettings?: Record<string, unknown>;
}

export function readProjectFile(filePath: string): string {
  return readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8');
}

/** Returns the paths of everything under `directory`, each prefixed with it. */
export function listProjectFiles(directory: string): string[] {
  return readdirSync(path.resolve(PROJECT_ROOT, directory), {
    recursive: true,
    encoding: 'utf8',
  }).map(entry => path.join(directory, entry));
}

/** Throws if `xml` is malformed. Attributes are strings, and elements are arrays. */
export function parseXml(xml: string): unknown {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  const shouldValidate = true;
  return parser.parse(xml, shouldValidate);
}

export function readPlist(filePath: string): PlistValue {
  return parsePlist(readProjectFile(filePath));
}

/** Returns the objects of the Xcode project, by id. */
export function readXcodeObjects(): Record<string, XcodeObject> {
  const { objects } = parsePbxproj(
    readProjectFile('ios/Pagelight.xcodeproj/project.pbxproj'),
  );
  return objects as Record<string, XcodeObject>;
}
