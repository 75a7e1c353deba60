// Tests of the share sheet adapter.

import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { fileSharing } from '../fileSharing';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, writeFile: jest.fn() },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = {
  name: 'my tiles.gpx',
  mediaType: 'application/gpx+xml',
  text: '<gpx/>',
};

it('writes the file to the cache under its name', async () => {
  await fileSharing.shareFile(FILE);

  expect(BlobUtil.fs.writeFile).toHaveBeenLastCalledWith(
    '/cache/share/my tiles.gpx',
    '<gpx/>',
    'utf8'
  );
});

it('opens the share sheet with the encoded file URL', async () => {
  await fileSharing.shareFile(FILE);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/share/my%20tiles.gpx',
    type: 'application/gpx+xml',
    failOnCancel: false,
  });
});
