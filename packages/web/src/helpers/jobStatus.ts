// Describes the progress and the totals of an import job.

import { countSkippedEntries, type ImportJob } from '@quadrello/shared';
import type { TFunction } from 'i18next';
import type { Figure } from '../components/common/FigureList';

/** Returns null until the job has counted its files. */
export function getJobFraction({
  processedCount,
  totalCount,
}: ImportJob): number | null {
  return totalCount ? processedCount / totalCount : null;
}

export function describeJobProgress(
  { processedCount, totalCount }: ImportJob,
  t: TFunction
): string {
  return totalCount
    ? t('import.processing.status', { processedCount, totalCount })
    : t('import.processing.preparing');
}

export function getJobFigures(job: ImportJob, t: TFunction): Figure[] {
  const skippedCount = countSkippedEntries(job);
  return [
    { label: t('import.result.ridesAdded'), value: job.ridesAdded },
    { label: t('import.result.tilesAdded'), value: job.tilesAdded },
    { label: t('import.result.skipped'), value: skippedCount },
  ];
}

export function describeJobResult(job: ImportJob, t: TFunction): string {
  if (job.state === 'failed') {
    return t('import.result.failed');
  }
  return job.ridesAdded > 0
    ? t('import.result.title', { count: job.ridesAdded })
    : t('import.result.nothingNew');
}
