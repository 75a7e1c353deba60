// One import job as a row that links to its progress or result.

import { isImportActive, type ImportJob } from '@quadrello/shared';
import { ChevronRight, CircleCheck, Clock, FileX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { formatDate } from '../../helpers/format';
import { getImportJobPath } from '../../helpers/importJobPath';
import {
  describeJobProgress,
  describeJobResult,
} from '../../helpers/jobStatus';
import IconBadge from '../common/IconBadge';
import styles from './JobRow.module.css';

const STATE_BADGES = {
  queued: { icon: Clock, tone: 'accent' },
  processing: { icon: Clock, tone: 'accent' },
  done: { icon: CircleCheck, tone: 'success' },
  failed: { icon: FileX, tone: 'danger' },
} as const;

interface JobRowProps {
  job: ImportJob;
}

export default function JobRow({ job }: JobRowProps): ReactNode {
  const { t, i18n } = useTranslation();
  const status = isImportActive(job)
    ? describeJobProgress(job, t)
    : describeJobResult(job, t);
  return (
    <Link to={getImportJobPath(job.id)} className={styles.row}>
      <IconBadge {...STATE_BADGES[job.state]} />
      <span>
        <strong>{job.fileName}</strong>
        <small>
          {status} ·{' '}
          <time dateTime={job.createdAt}>
            {formatDate(job.createdAt, i18n.language)}
          </time>
        </small>
      </span>
      <ChevronRight size={20} />
    </Link>
  );
}
