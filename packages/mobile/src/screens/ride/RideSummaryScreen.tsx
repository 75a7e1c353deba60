// The finished ride, before the rider saves or discards it.

import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/common/Button';
import Dialog from '../../components/common/Dialog';
import RideFigures from '../../components/ride/RideFigures';
import RideHeading from '../../components/ride/RideHeading';
import RideMapPage from '../../components/ride/RideMapPage';
import RideResultCard from '../../components/ride/RideResultCard';
import { getRideFields, type ActiveRide } from '../../helpers/activeRide';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectRideNewTileIds } from '../../store/selectors/tiles';
import { discardRide, saveRide } from '../../store/thunks/rideControls';

interface RideSummaryScreenProps {
  ride: ActiveRide;
}

export default function RideSummaryScreen({
  ride,
}: RideSummaryScreenProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const newTileIds = useAppSelector(selectRideNewTileIds);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const rideFields = getRideFields(ride);
  return (
    <RideMapPage
      lineParts={ride.line.parts}
      newTileIds={newTileIds}
      footer={
        <View>
          <Button
            label={t('summary.save')}
            onPress={() => dispatch(saveRide())}
          />
          <Button
            variant="dangerText"
            size="regular"
            label={t('summary.discard')}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        </View>
      }
    >
      <RideHeading ride={rideFields} />
      <RideResultCard />
      <RideFigures ride={rideFields} />
      {isConfirmingDiscard && (
        <Dialog
          icon={Trash2}
          title={t('summary.discardTitle')}
          body={t('summary.discardBody')}
          action={{
            variant: 'danger',
            label: t('summary.discardConfirm'),
            onPress: () => dispatch(discardRide()),
          }}
          onDismiss={() => setIsConfirmingDiscard(false)}
        />
      )}
    </RideMapPage>
  );
}
