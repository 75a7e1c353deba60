// The files or activities that an import skipped, each with its reason.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText';
import CardSegment from '../../components/common/CardSegment';
import ListPage from '../../components/common/ListPage';
import ListRow from '../../components/common/ListRow';
import LoadingState from '../../components/common/LoadingState';
import { useImportJobText } from '../../hooks/useImportJobText';
import type { ScreenProps } from '../../navigation/types';
import {
  getQueryErrorCode,
  useGetImportJobQuery,
} from '../../store/serverQueries';

export default function ImportJobScreen({
  route,
}: ScreenProps<'ImportJob'>): ReactNode {
  const { t } = useTranslation();
  const { getJobTitle, getJobStatus, getReasonText } = useImportJobText();
  const {
    data: job,
    error,
    refetch,
  } = useGetImportJobQuery(route.params.jobId);
  const skippedFiles = job?.skippedFiles ?? [];
  return (
    <ListPage
      title={t('imports.skippedTitle')}
      header={
        job ? (
          <AppText color="textSecondary">{`${getJobTitle(job)}: ${getJobStatus(job)}`}</AppText>
        ) : (
          <LoadingState
            errorCode={getQueryErrorCode(error)}
            onRetry={refetch}
          />
        )
      }
      data={skippedFiles}
      renderItem={({ item, index }) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === skippedFiles.length - 1}
        >
          <ListRow
            title={item.fileName}
            subtitle={getReasonText(item.reason)}
          />
        </CardSegment>
      )}
    />
  );
}
