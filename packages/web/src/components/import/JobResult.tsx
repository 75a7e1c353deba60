// A finished import: what it added, the rider's square now, and what it skipped.

import { WEBSITE_PATHS, type ImportJobDetail } from '@quadrello/shared';
import { CircleCheck, Info, Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeJobResult, getJobFigures } from '../../helpers/jobStatus';
import { useTileSummary } from '../../hooks/useTileSummary';
import ActionRow from '../common/ActionRow';
import ButtonLink from '../common/ButtonLink';
import Card from '../common/Card';
import CardHeader from '../common/CardHeader';
import Notice from '../common/Notice';
import QueryFallback from '../common/QueryFallback';
import ScoreOverview from '../tiles/ScoreOverview';
import SkippedFiles from './SkippedFiles';

interface JobResultProps {
  job: ImportJobDetail;
}

export default function JobResult({ job }: JobResultProps): ReactNode {
  const { t } = useTranslation();
  const summaryQuery = useTileSummary(job.id);
  const summary = summaryQuery.data;
  const hasAddedRides = job.ridesAdded > 0;
  const hasSkippedFiles = job.skippedFiles.length > 0;

  return (
    <>
      <Card>
        <ActionRow>
          <CardHeader
            icon={hasAddedRides ? CircleCheck : Info}
            tone={hasAddedRides ? 'success' : 'accent'}
            title={describeJobResult(job, t)}
            description={job.fileName}
            takesFocus
          />
          <ButtonLink
            to={WEBSITE_PATHS.archiveImport}
            variant="secondary"
            icon={Upload}
          >
            {t('import.result.another')}
          </ButtonLink>
        </ActionRow>
        {!hasAddedRides && !hasSkippedFiles && (
          <Notice tone="highlight">{t('import.result.noActivities')}</Notice>
        )}
      </Card>
      {summary === undefined && <QueryFallback query={summaryQuery} />}
      {summary && (
        <ScoreOverview summary={summary} figures={getJobFigures(job, t)}>
          <p>{t('score.totalTiles', { count: summary.claimedTiles.size })}</p>
        </ScoreOverview>
      )}
      {hasSkippedFiles && <SkippedFiles job={job} />}
    </>
  );
}
