// Tests of the file system adapter.

import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { fileSystem } from '../fileSystem';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { DocumentDir: '/documents' },
    appendFile: jest.fn(),
    exists: jest.fn(),
    mkdir: jest.fn(),
    mv: jest.fn(),
    readFile: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const { fs } = BlobUtil;

beforeEach(() => {
  jest.clearAllMocks();
  fs.exists.mockResolvedValue(false);
});

it('reads a file of the data directory as UTF-8', async () => {
  fs.exists.mockResolvedValue(true);

  await fileSystem.readFile('rides/1.json');

  expect(fs.readFile).toHaveBeenCalledWith(
    '/documents/data/rides/1.json',
    'utf8'
  );
});

it('reads a missing file as null', async () => {
  expect(await fileSystem.readFile('tiles.json')).toBeNull();
});

it('lists a missing directory as empty', async () => {
  expect(await fileSystem.listDirectory('rides')).toEqual([]);
});

it('does not unlink a missing path', async () => {
  await fileSystem.removePath('rides');

  expect(fs.unlink).not.toHaveBeenCalled();
});

it('writes in place on iOS, where the library writes atomically', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await fileSystem.writeFile('tiles.json', '[]');

  expect(fs.writeFile).toHaveBeenCalledWith(
    '/documents/data/tiles.json',
    '[]',
    'utf8'
  );
});

it('writes through a temporary file on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await fileSystem.writeFile('tiles.json', '[]');

  expect(fs.writeFile).toHaveBeenCalledWith(
    '/documents/write.tmp',
    '[]',
    'utf8'
  );
  expect(fs.mv).toHaveBeenCalledWith(
    '/documents/write.tmp',
    '/documents/data/tiles.json'
  );
});

it('creates a missing directory on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await fileSystem.writeFile('rides/1.json', '{}');

  expect(fs.mkdir).toHaveBeenCalledWith('/documents/data/rides');
});

it('appends in call order when the first append is slower', async () => {
  const appendedTexts = [];
  fs.appendFile
    .mockImplementationOnce(async (_path, text) => {
      await new Promise(setImmediate);
      appendedTexts.push(text);
    })
    .mockImplementationOnce(async (_path, text) => appendedTexts.push(text));

  await Promise.all([
    fileSystem.appendFile('track', 'first'),
    fileSystem.appendFile('track', 'second'),
  ]);

  expect(appendedTexts).toEqual(['first', 'second']);
});

it('runs the next operation after one has failed', async () => {
  fs.appendFile.mockRejectedValueOnce(new Error('ENOSPC'));

  const results = await Promise.allSettled([
    fileSystem.appendFile('track', 'first'),
    fileSystem.appendFile('track', 'second'),
  ]);

  expect(results.map(result => result.status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});
