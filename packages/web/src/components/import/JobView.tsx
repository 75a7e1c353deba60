// Shows one import job in its current state.

import { isImportActive, WEBSITE_PATHS } from '@quadrello/shared';
import type { ReactNode } from 'react';
import { Navigate } from 'react-router';
import { useImportJob } from '../../hooks/useImportJobs';
import { getErrorCode } from '../../services/requestError';
import QueryFallback from '../common/QueryFallback';
import JobFailure from './JobFailure';
import JobProgress from './JobProgress';
import JobResult from './JobResult';

interface JobViewProps {
  jobId: string;
}

export default function JobView({ jobId }: JobViewProps): ReactNode {
  const jobQuery = useImportJob(jobId);
  const { data: job, error } = jobQuery;

  if (error && getErrorCode(error) === 'not_found') {
    return <Navigate to={WEBSITE_PATHS.archiveImport} replace />;
  }
  if (!job || error) {
    return <QueryFallback query={jobQuery} />;
  }
  if (isImportActive(job)) {
    return <JobProgress job={job} />;
  }
  return job.state === 'failed' ? (
    <JobFailure job={job} />
  ) : (
    <JobResult job={job} />
  );
}
