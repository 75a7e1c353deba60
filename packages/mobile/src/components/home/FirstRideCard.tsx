// The link from a tile to the ride that claimed it.

import type { Ride } from '@quadrello/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getRideTitle } from '../../helpers/rideTitle';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useAppStore';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import RideThumbnail from '../drawings/RideThumbnail';

interface FirstRideCardProps {
  ride: Ride;
}

export default function FirstRideCard({ ride }: FirstRideCardProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  return (
    <Card color="surfaceVariant">
      <ListRow
        leading={<RideThumbnail polyline={ride.polyline} />}
        title={getRideTitle(t, formats, ride)}
        maxTitleLines={2}
        subtitle={`${t('tile.firstRide')} · ${formats.formatDistance(ride.distanceM).text}`}
        onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
      />
    </Card>
  );
}
