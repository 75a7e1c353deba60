// Says why an import job failed.

import { WEBSITE_PATHS, type ImportJob } from '@quadrello/shared';
import { FileX, Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getJobErrorKey } from '../../helpers/errorMessages';
import { useImportLimits } from '../../hooks/useImportLimits';
import ActionRow from '../common/ActionRow';
import ButtonLink from '../common/ButtonLink';
import Card from '../common/Card';
import CardHeader from '../common/CardHeader';
import Notice from '../common/Notice';

interface JobFailureProps {
  job: ImportJob;
}

export default function JobFailure({ job }: JobFailureProps): ReactNode {
  const { t } = useTranslation();
  const limits = useImportLimits();
  return (
    <Card>
      <CardHeader
        icon={FileX}
        tone="danger"
        title={t('import.result.failed')}
        description={job.fileName}
        takesFocus
      />
      <ActionRow>
        <Notice tone="danger">{t(getJobErrorKey(job), limits)}</Notice>
        <ButtonLink
          to={WEBSITE_PATHS.archiveImport}
          variant="secondary"
          icon={Upload}
        >
          {t('import.result.another')}
        </ButtonLink>
      </ActionRow>
    </Card>
  );
}
