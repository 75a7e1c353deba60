// The import limits, formatted for the placeholders of the import messages.

import {
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_DECOMPRESSED_ARCHIVE_BYTES,
  MAX_DECOMPRESSED_FIT_BYTES,
  MAX_DECOMPRESSED_XML_BYTES,
  MAX_RIDE_POINT_COUNT,
  MAX_UPLOAD_FILE_BYTES,
  MIN_RIDE_DISTANCE_M,
  MIN_RIDE_DURATION_S,
} from '@quadrello/shared';
import { useTranslation } from 'react-i18next';
import { formatFileSize } from '../helpers/format';

type LimitName =
  | 'archiveSize'
  | 'unpackedSize'
  | 'entryCount'
  | 'fileSize'
  | 'fitSize'
  | 'xmlSize'
  | 'pointCount'
  | 'minDistanceM'
  | 'minDurationS';

export function useImportLimits(): Record<LimitName, string> {
  const { language } = useTranslation().i18n;
  return {
    archiveSize: formatFileSize(MAX_ARCHIVE_BYTES, language),
    unpackedSize: formatFileSize(MAX_DECOMPRESSED_ARCHIVE_BYTES, language),
    entryCount: MAX_ARCHIVE_ENTRY_COUNT.toLocaleString(language),
    fileSize: formatFileSize(MAX_UPLOAD_FILE_BYTES, language),
    fitSize: formatFileSize(MAX_DECOMPRESSED_FIT_BYTES, language),
    xmlSize: formatFileSize(MAX_DECOMPRESSED_XML_BYTES, language),
    pointCount: MAX_RIDE_POINT_COUNT.toLocaleString(language),
    minDistanceM: MIN_RIDE_DISTANCE_M.toLocaleString(language),
    minDurationS: MIN_RIDE_DURATION_S.toLocaleString(language),
  };
}
