// The rider's latest file imports. Renders nothing when there are none.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileImportJobs } from '../../hooks/useImportJobs';
import ListCard from '../common/ListCard';
import QueryFallback from '../common/QueryFallback';
import RecentImportRow from './RecentImportRow';

const MAX_LISTED_JOB_COUNT = 5;

export default function RecentImports(): ReactNode {
  const { t } = useTranslation();
  const jobsQuery = useFileImportJobs();

  if (jobsQuery.isError) {
    return <QueryFallback query={jobsQuery} />;
  }
  if (!jobsQuery.data?.length) {
    return null;
  }
  return (
    <ListCard title={t('import.recent')}>
      {jobsQuery.data.slice(0, MAX_LISTED_JOB_COUNT).map(job => (
        <RecentImportRow key={job.id} job={job} />
      ))}
    </ListCard>
  );
}
