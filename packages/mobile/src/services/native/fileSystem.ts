// The app's private files through react-native-blob-util.

import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { createOperationQueue } from '../../helpers/operationQueue';
import type { FileSystem } from '../device';

const { fs } = BlobUtil;
const DATA_DIRECTORY = `${fs.dirs.DocumentDir}/data`;
const TEMPORARY_PATH = `${fs.dirs.DocumentDir}/write.tmp`;

// On Android the library runs operations on a thread pool, in any order.
const enqueueOperation = createOperationQueue();

function resolvePath(path: string): string {
  return `${DATA_DIRECTORY}/${path}`;
}

async function readFile(path: string): Promise<string | null> {
  return (await fs.exists(path)) ? fs.readFile(path, 'utf8') : null;
}

// On iOS `writeFile` is atomic and `mv` rejects an existing destination.
// On Android `writeFile` truncates in place and `mv` replaces the destination.
async function replaceFile(path: string, text: string): Promise<void> {
  if (Platform.OS === 'ios') {
    await fs.writeFile(path, text, 'utf8');
    return;
  }
  const directory = path.slice(0, path.lastIndexOf('/'));
  if (!(await fs.exists(directory))) {
    await fs.mkdir(directory);
  }
  await fs.writeFile(TEMPORARY_PATH, text, 'utf8');
  await fs.mv(TEMPORARY_PATH, path);
}

async function appendFile(path: string, text: string): Promise<void> {
  await fs.appendFile(path, text, 'utf8');
}

async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

async function listDirectory(path: string): Promise<string[]> {
  return (await fs.exists(path)) ? fs.ls(path) : [];
}

export const fileSystem: FileSystem = {
  readFile: path => enqueueOperation(() => readFile(resolvePath(path))),
  writeFile: (path, text) =>
    enqueueOperation(() => replaceFile(resolvePath(path), text)),
  appendFile: (path, text) =>
    enqueueOperation(() => appendFile(resolvePath(path), text)),
  removePath: path => enqueueOperation(() => removePath(resolvePath(path))),
  listDirectory: path =>
    enqueueOperation(() => listDirectory(resolvePath(path))),
};
