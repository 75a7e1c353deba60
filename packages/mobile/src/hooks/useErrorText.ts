// Translates an error code or a skip reason into the rider's words.

import {
  BYTES_PER_MB,
  MAX_ROUTE_LENGTH_M,
  MAX_ROUTE_POINT_COUNT,
  MAX_UPLOAD_FILE_BYTES,
  type ImportErrorCode,
} from '@quadrello/shared';
import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '../services/api/apiError';
import { useFormats } from './useAppStore';

export function useErrorText(): (code: ErrorCode | ImportErrorCode) => string {
  const { t } = useTranslation();
  const { formatCount, formatDistance } = useFormats();
  return code =>
    t(`errors.${code}`, {
      maxMegabytes: MAX_UPLOAD_FILE_BYTES / BYTES_PER_MB,
      maxLength: formatDistance(MAX_ROUTE_LENGTH_M, 0).text,
      maxPoints: formatCount(MAX_ROUTE_POINT_COUNT),
    });
}
