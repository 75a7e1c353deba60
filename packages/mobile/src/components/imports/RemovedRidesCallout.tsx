// Reports the rides that were deleted because the rider revoked access at the
// platform.

import { PLATFORM_NAMES, type Connection } from '@quadrello/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Callout from '../common/Callout';

interface RemovedRidesCalloutProps {
  connection: Connection;
}

export default function RemovedRidesCallout({
  connection,
}: RemovedRidesCalloutProps): ReactNode {
  const { t } = useTranslation();
  if (connection.removedRideCount === 0) {
    return null;
  }
  const removal = t('connections.removedRides', {
    count: connection.removedRideCount,
    platform: PLATFORM_NAMES[connection.platform],
  });
  return (
    <Callout
      tone="highlight"
      text={`${removal} ${t('connections.restoreByArchive')}`}
    />
  );
}
