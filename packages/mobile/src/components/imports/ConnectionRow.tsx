// One platform with the state of its connection.

import {
  PLATFORM_NAMES,
  type Connection,
  type Platform,
} from '@quadrello/shared';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConnectionStatusText } from '../../hooks/useConnectionStatusText';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

interface ConnectionRowProps {
  platform: Platform;
  connection: Connection | undefined;
}

export default function ConnectionRow({
  platform,
  connection,
}: ConnectionRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const statusText = useConnectionStatusText(connection);
  const hasEnded = connection !== undefined && connection.state !== 'connected';
  const actionText = t(
    hasEnded ? 'connections.reconnect' : 'connections.connect'
  );
  return (
    <ListRow
      leading={
        hasEnded ? (
          <IconTile icon={Unlink} tone="danger" />
        ) : (
          <IconTile icon={Link} />
        )
      }
      title={PLATFORM_NAMES[platform]}
      subtitle={statusText}
      value={connection?.state === 'connected' ? undefined : actionText}
      valueColor="accent"
      onPress={() => navigation.navigate('Connection', { platform })}
    />
  );
}
