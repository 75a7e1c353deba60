// Whether the ride is recording, paused or waiting for GPS.

import CircleDot from 'lucide-react-native/icons/circle-dot';
import Pause from 'lucide-react-native/icons/pause';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectRide } from '../../store/selectors/recording';
import Badge from '../common/Badge';

export default function RideStatusBadge(): ReactNode {
  const { t } = useTranslation();
  const ride = useAppSelector(selectRide);
  const watchJointId = useAppSelector(
    state => state.watch.report?.ride?.jointId
  );
  if (!ride) {
    return <Badge tone="neutral" label={t('record.status.ready')} />;
  }
  if (ride.state === 'paused') {
    return (
      <Badge tone="highlight" icon={Pause} label={t('record.status.paused')} />
    );
  }
  if (ride.signal !== 'good') {
    return (
      <Badge
        tone="highlight"
        icon={SatelliteDish}
        label={t('record.status.searching')}
      />
    );
  }
  return watchJointId === ride.jointId ? (
    <Badge tone="danger" icon={Watch} label={t('record.status.withWatch')} />
  ) : (
    <Badge
      tone="danger"
      icon={CircleDot}
      label={t('record.status.recording')}
    />
  );
}
