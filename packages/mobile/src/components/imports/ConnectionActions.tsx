// Sync and Disconnect of an existing connection.

import { PLATFORM_NAMES, type Connection } from '@quadrello/shared';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  disconnectPlatform,
  syncPlatforms,
} from '../../store/thunks/connections';
import Button from '../common/Button';
import DeleteDialog from '../common/DeleteDialog';
import ErrorCallout from '../common/ErrorCallout';
import ArchiveLinkCard from './ArchiveLinkCard';

interface ConnectionActionsProps {
  connection: Connection;
}

export default function ConnectionActions({
  connection,
}: ConnectionActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sync = useAsyncAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const platform = PLATFORM_NAMES[connection.platform];
  const count = connection.removableRideCount;
  return (
    <>
      <ErrorCallout errorCode={sync.errorCode} />
      {connection.state === 'connected' && (
        <Button
          icon={RefreshCw}
          label={t('connections.syncNow')}
          isPending={sync.isPending}
          onPress={() => sync.runThunk(syncPlatforms([connection.platform]))}
        />
      )}
      <Button
        variant="dangerText"
        label={t('connections.disconnect')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteDialog
          title={t('connections.disconnectTitle', { platform })}
          body={
            count > 0
              ? t('connections.disconnectRemoves', { count, platform })
              : t('connections.disconnectKeeps')
          }
          confirmLabel={t('connections.disconnect')}
          deletion={disconnectPlatform(connection.platform)}
          onDeleted={() => {
            setIsConfirming(false);
            navigation.goBack();
          }}
          onDismiss={() => setIsConfirming(false)}
        >
          {count > 0 && <ArchiveLinkCard />}
        </DeleteDialog>
      )}
    </>
  );
}
