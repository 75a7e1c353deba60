// Tests of the file upload adapter.

import { keepLocalCopy } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { fileUpload } from '../fileUpload';

jest.mock('@react-native-documents/picker', () => ({
  keepLocalCopy: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fetch: jest.fn(),
  fs: { exists: jest.fn(async () => true), unlink: jest.fn() },
  wrap: path => `wrapped:${path}`,
}));
jest.useFakeTimers();

const FILE = {
  uri: 'file:///inbox/My%20ride.gpx',
  name: 'My ride.gpx',
  sizeBytes: 100,
};
const PROVIDER_FILE = { ...FILE, uri: 'content://documents/1' };

function createFakeTask() {
  const controls = {
    uploadProgress: listener => (task.emitProgress = listener),
  };
  const task = new Promise((resolve, reject) => {
    controls.respond = (status, text) =>
      resolve({ info: () => ({ status }), text: () => text });
    controls.cancel = jest.fn(() => reject(new Error('canceled')));
  });
  return Object.assign(task, controls);
}

async function startUpload(file) {
  const task = createFakeTask();
  const onProgress = jest.fn();
  BlobUtil.fetch.mockReturnValue(task);
  const result = fileUpload.uploadFile({
    url: 'https://quadrello.example/api/imports',
    headers: { Authorization: 'Bearer token' },
    file,
    onProgress,
  });
  await jest.advanceTimersByTimeAsync(0);
  return { task, onProgress, result };
}

it('posts the decoded path as the multipart field "file"', async () => {
  await startUpload(FILE);

  expect(BlobUtil.fetch).toHaveBeenLastCalledWith(
    'POST',
    'https://quadrello.example/api/imports',
    { Authorization: 'Bearer token', 'Content-Type': 'multipart/form-data' },
    [
      {
        name: 'file',
        filename: 'My ride.gpx',
        type: 'application/octet-stream',
        data: 'wrapped:/inbox/My ride.gpx',
      },
    ]
  );
});

it('escapes quotes and line breaks in the file name', async () => {
  await startUpload({ ...FILE, name: '"a"\r\n.gpx' });

  const [, , , [filePart]] = BlobUtil.fetch.mock.lastCall;
  expect(filePart.filename).toBe('%22a%22%0D%0A.gpx');
});

it('resolves to the status and the body of the response', async () => {
  const { task, result } = await startUpload(FILE);

  task.respond(413, '{}');

  expect(await result).toEqual({
    outcome: 'response',
    status: 413,
    bodyText: '{}',
  });
});

it('reports progress as a fraction', async () => {
  const { task, onProgress } = await startUpload(FILE);

  task.emitProgress(25, 100);

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('resolves to networkError after 60 s without progress', async () => {
  const { result } = await startUpload(FILE);

  jest.advanceTimersByTime(60_000);

  expect(await result).toEqual({ outcome: 'networkError' });
});

it('does not cancel a slow upload that makes progress', async () => {
  const { task } = await startUpload(FILE);

  jest.advanceTimersByTime(50_000);
  task.emitProgress(25, 100);
  jest.advanceTimersByTime(50_000);

  expect(task.cancel).not.toHaveBeenCalled();
});

it('resolves to unreadableFile when the local file is missing', async () => {
  BlobUtil.fs.exists.mockResolvedValueOnce(false);

  const { result } = await startUpload(FILE);

  expect(await result).toEqual({ outcome: 'unreadableFile' });
});

it('resolves to unreadableFile when a provider file cannot be copied', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error' }]);

  const { result } = await startUpload(PROVIDER_FILE);

  expect(await result).toEqual({ outcome: 'unreadableFile' });
});

it('removes the copy of a provider file after the upload', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/upload' },
  ]);
  const { task, result } = await startUpload(PROVIDER_FILE);

  task.respond(202, '{}');
  await result;

  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/upload');
});
