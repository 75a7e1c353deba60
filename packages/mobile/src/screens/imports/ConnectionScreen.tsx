// One platform: what connecting means, and Connect, Sync and Disconnect.

import { PLATFORM_NAMES } from '@quadrello/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText';
import Callout from '../../components/common/Callout';
import Card from '../../components/common/Card';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import Page from '../../components/common/Page';
import ArchiveLinkCard from '../../components/imports/ArchiveLinkCard';
import ConnectButton from '../../components/imports/ConnectButton';
import ConnectionActions from '../../components/imports/ConnectionActions';
import ImportJobRow from '../../components/imports/ImportJobRow';
import RemovedRidesCallout from '../../components/imports/RemovedRidesCallout';
import { useConnectionStatusText } from '../../hooks/useConnectionStatusText';
import type { ScreenProps } from '../../navigation/types';
import {
  useGetConnectionsQuery,
  useGetImportJobsQuery,
} from '../../store/serverQueries';

export default function ConnectionScreen({
  route,
}: ScreenProps<'Connection'>): ReactNode {
  const { t } = useTranslation();
  const { platform } = route.params;
  const connection = useGetConnectionsQuery(undefined).data?.connections.find(
    item => item.platform === platform
  );
  const latestJob = useGetImportJobsQuery(undefined).data?.find(
    job => job.platform === platform
  );
  const statusText = useConnectionStatusText(connection);
  const isConnected = connection?.state === 'connected';
  return (
    <Page title={PLATFORM_NAMES[platform]}>
      <AppText color="textSecondary">
        {t('connections.description', { platform: PLATFORM_NAMES[platform] })}
      </AppText>
      {connection && (
        <>
          <Card>
            <ListRow
              leading={
                isConnected ? (
                  <IconTile icon={CircleCheck} tone="success" />
                ) : (
                  <IconTile icon={Unlink} tone="danger" />
                )
              }
              title={statusText}
            />
            {isConnected && latestJob && <ImportJobRow job={latestJob} />}
          </Card>
          <RemovedRidesCallout connection={connection} />
        </>
      )}
      {platform === 'strava' && (
        <>
          {connection?.state !== 'revoked' && (
            <Callout tone="highlight" text={t('connections.stravaTerms')} />
          )}
          <ArchiveLinkCard />
        </>
      )}
      {!isConnected && (
        <ConnectButton
          platform={platform}
          isReconnection={connection !== undefined}
        />
      )}
      {connection && <ConnectionActions connection={connection} />}
    </Page>
  );
}
