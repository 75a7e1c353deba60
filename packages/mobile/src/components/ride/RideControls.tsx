// Start, or Pause, Resume and Stop with its confirmation.

import { isRideTooShort } from '@quadrello/shared';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { pauseRide, stopRide } from '../../store/thunks/rideControls';
import { startRecording } from '../../store/thunks/rideStart';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Dialog from '../common/Dialog';

export default function RideControls(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { ride, isPreparing } = useAppSelector(state => state.recording);
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  return (
    <>
      <ButtonRow firstWeight={3}>
        {ride?.state === 'recording' ? (
          <Button
            size="ride"
            icon={Pause}
            label={t('record.pause')}
            onPress={() => dispatch(pauseRide())}
          />
        ) : (
          <Button
            size="ride"
            icon={Play}
            label={t(ride ? 'record.resume' : 'record.start')}
            isPending={isPreparing}
            onPress={() => dispatch(startRecording())}
          />
        )}
        {ride && (
          <Button
            variant="dangerNeutral"
            size="ride"
            icon={Square}
            label={t(ride.isRecovered ? 'record.finish' : 'record.stop')}
            onPress={() => setIsConfirmingStop(true)}
          />
        )}
      </ButtonRow>
      {ride && isConfirmingStop && (
        <Dialog
          icon={Flag}
          title={t('record.stopTitle')}
          body={t(
            isRideTooShort(ride.totals)
              ? 'record.stopTooShortBody'
              : 'record.stopBody'
          )}
          action={{
            label: t('record.stopConfirm'),
            onPress: () => dispatch(stopRide()),
          }}
          dismissLabel={t('record.keepRiding')}
          onDismiss={() => setIsConfirmingStop(false)}
        />
      )}
    </>
  );
}
