// Reads the targets and file references of the Xcode project.

import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { readIosFile } from './iosFiles';

/** The fields that the checks read, from objects of any `isa`. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  mainGroup?: string;
  fileRef?: string;
  children?: string[];
  buildPhases?: string[];
  files?: string[];
  buildSettings?: Record<string, string | undefined>;
}

interface Project {
  rootObject: string;
  objects: Record<string, ProjectObject>;
}

export const PROJECT_FILE = 'Quadrello.xcodeproj/project.pbxproj';

const PATH_SETTINGS = ['INFOPLIST_FILE', 'CODE_SIGN_ENTITLEMENTS'];

const { objects, rootObject } = parse(readIosFile(PROJECT_FILE)) as Project;

/** Returns the object id and the path of each file reference in a group tree. */
function resolvePaths(objectId: string, directory: string): [string, string][] {
  const { path: relativePath = '', children } = objects[objectId];
  const objectPath = path.posix.join(directory, relativePath);
  return children
    ? children.flatMap(childId => resolvePaths(childId, objectPath))
    : [[objectId, objectPath]];
}

const filePaths = new Map(
  resolvePaths(objects[rootObject].mainGroup ?? '', '.')
);

export function hasProjectObject(objectId: string): boolean {
  return objectId in objects;
}

/** Omits build products and the files that `pod install` generates. */
export function listReferencedPaths(): string[] {
  const groupPaths = [...filePaths]
    .filter(([objectId]) => objects[objectId].sourceTree === '<group>')
    .map(([, filePath]) => filePath)
    .filter(filePath => !filePath.startsWith('Pods/'));
  const settingPaths = Object.values(objects).flatMap(({ buildSettings }) =>
    PATH_SETTINGS.flatMap(setting => buildSettings?.[setting] ?? [])
  );
  return [...groupPaths, ...settingPaths];
}

/** Returns the files that a target compiles, bundles, links or embeds. */
export function listTargetPaths(targetName: string): string[] {
  return Object.values(objects)
    .filter(({ isa, name }) => isa === 'PBXNativeTarget' && name === targetName)
    .flatMap(target => target.buildPhases ?? [])
    .flatMap(phaseId => objects[phaseId].files ?? [])
    .flatMap(buildFileId => objects[buildFileId].fileRef ?? [])
    .flatMap(fileId => objects[fileId].children ?? fileId)
    .flatMap(fileId => filePaths.get(fileId) ?? []);
}
