// The title and the status sentence of an import job.

import {
  isSingleFileImport,
  PLATFORM_NAMES,
  type ImportErrorCode,
  type ImportJob,
} from '@quadrello/shared';
import { useTranslation } from 'react-i18next';
import { useFormats } from './useAppStore';
import { useErrorText } from './useErrorText';

interface ImportJobText {
  getJobTitle(job: ImportJob): string;
  getJobStatus(job: ImportJob): string;
  getReasonText(reason: ImportErrorCode): string;
}

export function useImportJobText(): ImportJobText {
  const { t } = useTranslation();
  const { formatCount, formatTime } = useFormats();
  const getErrorText = useErrorText();

  function describeResult({
    kind,
    ridesAdded,
    routesAdded,
    tilesAdded,
  }: ImportJob): string {
    const results = [
      ridesAdded > 0 && t('imports.ridesAdded', { count: ridesAdded }),
      tilesAdded > 0 && t('tiles.newCount', { count: tilesAdded }),
      routesAdded > 0 && t('imports.routesAdded', { count: routesAdded }),
    ].filter(Boolean);
    return (
      results.join(' · ') ||
      (isSingleFileImport({ kind })
        ? getErrorText('duplicate')
        : t('imports.nothingNew'))
    );
  }

  function describeProgress({
    state,
    resumesAt,
    processedCount,
    totalCount,
  }: ImportJob): string {
    if (resumesAt) {
      return t('imports.resumesAt', { time: formatTime(resumesAt) });
    }
    if (totalCount && totalCount > 1) {
      return t('imports.progress', {
        processed: formatCount(processedCount),
        total: formatCount(totalCount),
      });
    }
    return t(state === 'queued' ? 'imports.queued' : 'imports.processing');
  }

  /** In a job, `too_large` refers to the unpacked size, not to the upload. */
  function getReasonText(reason: ImportErrorCode): string {
    return reason === 'too_large'
      ? t('imports.overLimit')
      : getErrorText(reason);
  }

  return {
    getReasonText,
    getJobTitle: job =>
      job.platform ? PLATFORM_NAMES[job.platform] : (job.fileName ?? ''),
    getJobStatus(job) {
      if (job.error) {
        return getReasonText(job.error);
      }
      return job.state === 'done' ? describeResult(job) : describeProgress(job);
    },
  };
}
