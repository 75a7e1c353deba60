// The ways to add routes, with the progress and the failures of each.

import { isImportActive } from '@quadrello/shared';
import FileUp from 'lucide-react-native/icons/file-up';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRouteImport } from '../../hooks/useRouteImport';
import {
  useGetConnectionsQuery,
  useGetImportJobsQuery,
} from '../../store/serverQueries';
import { syncPlatforms } from '../../store/thunks/connections';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';
import ErrorCallout from '../common/ErrorCallout';
import ConnectionRow from '../imports/ConnectionRow';
import UploadProgressRow from '../imports/UploadProgressRow';

export default function RouteSources(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { upload, errorCode, importRoute } = useRouteImport();
  const sync = useAsyncAction();
  const { availablePlatforms = [], connections = [] } =
    useGetConnectionsQuery(undefined).data ?? {};
  const isSyncing = useGetImportJobsQuery(undefined).data?.some(
    job => job.platform && isImportActive(job) && !job.resumesAt
  );
  const connectedPlatforms = connections
    .filter(({ state }) => state === 'connected')
    .map(({ platform }) => platform);
  const endedConnections = connections.filter(
    ({ state }) => state !== 'connected'
  );

  function syncOrConnect(): void {
    if (connectedPlatforms.length > 0) {
      void sync.runThunk(syncPlatforms(connectedPlatforms));
    } else {
      navigation.navigate('Import');
    }
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="surface"
          size="regular"
          icon={FileUp}
          label={t('routes.addFile')}
          isDisabled={upload !== null}
          onPress={importRoute}
        />
        {availablePlatforms.length > 0 && (
          <Button
            variant="surface"
            size="regular"
            icon={RefreshCw}
            label={t('routes.sync')}
            isPending={sync.isPending || isSyncing}
            onPress={syncOrConnect}
          />
        )}
      </ButtonRow>
      <ErrorCallout errorCode={errorCode ?? sync.errorCode} />
      {(upload || endedConnections.length > 0) && (
        <Card>
          {upload && <UploadProgressRow {...upload} />}
          {endedConnections.map(connection => (
            <ConnectionRow
              key={connection.platform}
              platform={connection.platform}
              connection={connection}
            />
          ))}
        </Card>
      )}
    </>
  );
}
