// Passes a generated file to the system's share sheet.

import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { FileSharing } from '../device';

// The receiving app may read the file after the sheet closes, so the file
// stays until the system clears the cache.
const SHARE_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/share`;

export const fileSharing: FileSharing = {
  async shareFile({ name, mediaType, text }) {
    await BlobUtil.fs.writeFile(`${SHARE_DIRECTORY}/${name}`, text, 'utf8');
    await Share.open({
      url: `file://${SHARE_DIRECTORY}/${encodeURIComponent(name)}`,
      type: mediaType,
      failOnCancel: false,
    });
  },
};
