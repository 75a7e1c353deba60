// An import job that the server is working on, with its totals so far.

import type { ImportJob } from '@quadrello/shared';
import { FolderArchive } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  describeJobProgress,
  getJobFigures,
  getJobFraction,
} from '../../helpers/jobStatus';
import FigureList from '../common/FigureList';
import ProgressCard from './ProgressCard';

interface JobProgressProps {
  job: ImportJob;
}

export default function JobProgress({ job }: JobProgressProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ProgressCard
        icon={FolderArchive}
        title={t('import.processing.title')}
        fileName={job.fileName}
        fraction={getJobFraction(job)}
        status={describeJobProgress(job, t)}
      >
        <p>{t('import.processing.hint')}</p>
      </ProgressCard>
      <FigureList figures={getJobFigures(job, t)} />
    </>
  );
}
