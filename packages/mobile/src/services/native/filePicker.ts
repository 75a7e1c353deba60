// The system's document picker.

import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import type { FilePicker } from '../device';

const UNNAMED_FILE_NAME = 'file';

export const filePicker: FilePicker = {
  async pickFiles({ allowMultiple }) {
    try {
      // No type filter: providers report no reliable type for GPX or FIT files.
      const documents = await pick({ allowMultiSelection: allowMultiple });
      return documents.map(document => ({
        uri: document.uri,
        name: document.name ?? UNNAMED_FILE_NAME,
        sizeBytes: document.size,
      }));
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return [];
      }
      throw error;
    }
  },
};
