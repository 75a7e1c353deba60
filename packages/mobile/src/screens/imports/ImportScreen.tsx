// Brings in past rides: files, connected platforms and the list of import jobs.

import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ErrorCallout from '../../components/common/ErrorCallout';
import ListRow from '../../components/common/ListRow';
import Page from '../../components/common/Page';
import SectionHeading from '../../components/common/SectionHeading';
import Skeleton from '../../components/common/Skeleton';
import ArchiveLinkCard from '../../components/imports/ArchiveLinkCard';
import ConnectionRow from '../../components/imports/ConnectionRow';
import FileUploadRow from '../../components/imports/FileUploadRow';
import ImportJobRow from '../../components/imports/ImportJobRow';
import RemovedRidesCallout from '../../components/imports/RemovedRidesCallout';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import {
  getQueryErrorCode,
  invalidateTags,
  useGetConnectionsQuery,
  useGetImportJobsQuery,
} from '../../store/serverQueries';
import { reportError } from '../../store/thunks/failures';
import { pickAndImportFiles } from '../../store/thunks/imports';

export default function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const uploads = useAppSelector(state => state.fileUploads);
  const { availablePlatforms = [], connections = [] } =
    useGetConnectionsQuery(undefined).data ?? {};
  const { data: jobs, error, isLoading } = useGetImportJobsQuery(undefined);
  return (
    <Page title={t('imports.title')}>
      <Button
        icon={FileUp}
        label={t('imports.chooseFiles')}
        onPress={() =>
          dispatch(pickAndImportFiles()).catch(pickError =>
            dispatch(reportError(pickError))
          )
        }
      />
      {availablePlatforms.length > 0 && (
        <>
          <SectionHeading title={t('connections.title')} />
          <Card>
            {availablePlatforms.map(platform => (
              <ConnectionRow
                key={platform}
                platform={platform}
                connection={connections.find(
                  connection => connection.platform === platform
                )}
              />
            ))}
          </Card>
        </>
      )}
      {connections.map(connection => (
        <RemovedRidesCallout
          key={connection.platform}
          connection={connection}
        />
      ))}
      <ArchiveLinkCard />
      <SectionHeading title={t('imports.recent')} />
      <ErrorCallout
        errorCode={getQueryErrorCode(error)}
        onRetry={() => dispatch(invalidateTags(['imports', 'connections']))}
      />
      <Card>
        {uploads.map(upload => (
          <FileUploadRow key={upload.id} upload={upload} />
        ))}
        {jobs?.map(job => (
          <ImportJobRow key={job.id} job={job} />
        ))}
        {isLoading && <Skeleton rowCount={2} />}
        {jobs?.length === 0 && uploads.length === 0 && (
          <ListRow
            title={t('imports.emptyTitle')}
            subtitle={t('imports.emptyBody')}
          />
        )}
      </Card>
    </Page>
  );
}
