// A titled list of import jobs. Renders nothing when there are none.

import type { ImportJob } from '@quadrello/shared';
import type { ReactNode } from 'react';
import ListCard from '../common/ListCard';
import JobRow from './JobRow';

interface JobListProps {
  title: string;
  jobs: ImportJob[];
}

export default function JobList({ title, jobs }: JobListProps): ReactNode {
  if (jobs.length === 0) {
    return null;
  }
  return (
    <ListCard title={title}>
      {jobs.map(job => (
        <JobRow key={job.id} job={job} />
      ))}
    </ListCard>
  );
}
