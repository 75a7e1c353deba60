// Loads import jobs, and polls them while they run.

import {
  isImportActive,
  type ImportJob,
  type ImportJobDetail,
} from '@quadrello/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchFileImportJobs, fetchImportJob } from '../services/imports';

const JOB_POLL_INTERVAL_MS = 1000;
const LIST_POLL_INTERVAL_MS = 3000;

export function useImportJob(jobId: string): UseQueryResult<ImportJobDetail> {
  return useQuery({
    queryKey: ['imports', jobId],
    queryFn: () => fetchImportJob(jobId),
    refetchInterval: ({ state }) =>
      state.data && isImportActive(state.data) ? JOB_POLL_INTERVAL_MS : false,
  });
}

export function useFileImportJobs(): UseQueryResult<ImportJob[]> {
  return useQuery({
    queryKey: ['imports'],
    queryFn: fetchFileImportJobs,
    refetchInterval: ({ state }) =>
      state.data?.some(isImportActive) ? LIST_POLL_INTERVAL_MS : false,
  });
}
