// The files that an import skipped, in one expandable group per reason.

import { SKIP_REASONS, type ImportJobDetail } from '@quadrello/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportLimits } from '../../hooks/useImportLimits';
import Disclosure from '../common/Disclosure';
import ListCard from '../common/ListCard';
import styles from './SkippedFiles.module.css';

const MAX_LISTED_FILE_COUNT = 200;

interface SkippedFilesProps {
  job: ImportJobDetail;
}

export default function SkippedFiles({ job }: SkippedFilesProps): ReactNode {
  const { t } = useTranslation();
  const limits = useImportLimits();
  const groups = SKIP_REASONS.map(reason => ({
    reason,
    count: job.skippedCounts[reason] ?? 0,
    files: job.skippedFiles
      .filter(file => file.reason === reason)
      .slice(0, MAX_LISTED_FILE_COUNT),
  })).filter(group => group.count > 0);

  return (
    <ListCard title={t('import.skipped.title')}>
      {groups.map(({ reason, count, files }) => (
        <Disclosure
          key={reason}
          title={t(`import.reasons.${reason}.title`)}
          detail={t('import.skipped.fileCount', { count })}
        >
          <p>{t(`import.reasons.${reason}.text`, limits)}</p>
          <ul className={styles.files} tabIndex={0}>
            {files.map(({ fileName }, index) => (
              <li key={index}>{fileName}</li>
            ))}
            {count > files.length && (
              <li>
                +{' '}
                {t('import.skipped.fileCount', { count: count - files.length })}
              </li>
            )}
          </ul>
        </Disclosure>
      ))}
    </ListCard>
  );
}
