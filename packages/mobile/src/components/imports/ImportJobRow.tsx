// One import job with its progress, result or reason.

import {
  countSkippedEntries,
  isImportActive,
  isSingleFileImport,
  type ImportJob,
} from '@quadrello/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useImportJobText } from '../../hooks/useImportJobText';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';
import ProgressBar from '../common/ProgressBar';

interface ImportJobRowProps {
  job: ImportJob;
}

function renderStateIcon(job: ImportJob): ReactNode {
  if (isImportActive(job)) {
    return <AppIcon icon={Clock} color="textSecondary" size="l" />;
  }
  if (job.state === 'failed') {
    return <AppIcon icon={CircleAlert} color="danger" size="l" />;
  }
  const hasAdded = job.ridesAdded + job.routesAdded > 0;
  return (
    <AppIcon
      icon={CircleCheck}
      color={hasAdded ? 'success' : 'textSecondary'}
      size="l"
    />
  );
}

export default function ImportJobRow({ job }: ImportJobRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getJobTitle, getJobStatus } = useImportJobText();
  // A single file's status already is its reason.
  const skippedCount = isSingleFileImport(job) ? 0 : countSkippedEntries(job);
  const totalCount = job.totalCount ?? 0;
  return (
    <ListRow
      title={getJobTitle(job)}
      subtitle={getJobStatus(job)}
      trailing={renderStateIcon(job)}
      onPress={
        skippedCount > 0
          ? () => navigation.navigate('ImportJob', { jobId: job.id })
          : undefined
      }
    >
      {isImportActive(job) && totalCount > 1 && (
        <ProgressBar
          label={getJobTitle(job)}
          fraction={job.processedCount / totalCount}
        />
      )}
      {skippedCount > 0 && (
        <AppText variant="secondaryStrong" color="accent">
          {t('imports.showSkipped', { count: skippedCount })}
        </AppText>
      )}
    </ListRow>
  );
}
