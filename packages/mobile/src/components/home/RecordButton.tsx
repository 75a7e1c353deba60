// The main action of the home map: record, join the watch's ride, or return to
// the ride in progress.

import Bike from 'lucide-react-native/icons/bike';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import {
  useAppDispatch,
  useAppSelector,
  useFormats,
} from '../../hooks/useAppStore';
import { selectRide } from '../../store/selectors/recording';
import { selectJoinableWatchRide } from '../../store/selectors/watch';
import { joinWatchRide } from '../../store/thunks/watchSync';
import Button from '../common/Button';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import AppIcon from '../common/AppIcon';

export default function RecordButton(): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormats();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const ride = useAppSelector(selectRide);
  const watchRide = useAppSelector(selectJoinableWatchRide);
  const openRide = (): void => navigation.navigate('Ride');

  if (ride) {
    return (
      <Card color="accentSurface">
        <ListRow
          leading={<AppIcon icon={Bike} color="accent" size="l" />}
          title={`${t(`record.status.${ride.state}`)} · ${formatDistance(ride.totals.distanceM).text}`}
          titleColor="accent"
          subtitle={t('home.returnToRide')}
          onPress={openRide}
        />
      </Card>
    );
  }
  if (watchRide) {
    return (
      <Button
        icon={Watch}
        label={t('watch.join', {
          distance: formatDistance(watchRide.distanceM).text,
        })}
        onPress={() => {
          void dispatch(joinWatchRide());
          openRide();
        }}
      />
    );
  }
  return <Button icon={Bike} label={t('home.record')} onPress={openRide} />;
}
