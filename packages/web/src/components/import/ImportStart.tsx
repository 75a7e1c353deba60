// The import page before an upload: running imports, drop zone, export guide
// and recent imports.

import { isImportActive } from '@quadrello/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileImportJobs } from '../../hooks/useImportJobs';
import QueryFallback from '../common/QueryFallback';
import ExportGuide from './ExportGuide';
import FileDropZone from './FileDropZone';
import styles from './ImportStart.module.css';
import JobList from './JobList';

const MAX_RECENT_JOB_COUNT = 5;

export default function ImportStart(): ReactNode {
  const { t } = useTranslation();
  const jobsQuery = useFileImportJobs();
  const jobs = jobsQuery.data ?? [];
  const recentJobs = jobs
    .filter(job => !isImportActive(job))
    .slice(0, MAX_RECENT_JOB_COUNT);

  return (
    <>
      <JobList
        title={t('import.processing.title')}
        jobs={jobs.filter(isImportActive)}
      />
      <div className={styles.columns}>
        <FileDropZone />
        <ExportGuide />
      </div>
      {jobsQuery.isError && <QueryFallback query={jobsQuery} />}
      <JobList title={t('import.recent')} jobs={recentJobs} />
    </>
  );
}
