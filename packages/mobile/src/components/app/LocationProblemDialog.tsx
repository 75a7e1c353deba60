// Explains why recording needs location access, and leads to where it is granted.

import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { locationProblemChanged } from '../../store/slices/recording';
import { resolveLocationProblem } from '../../store/thunks/rideStart';
import Dialog from '../common/Dialog';

export default function LocationProblemDialog(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const problem = useAppSelector(state => state.recording.locationProblem);
  if (!problem) {
    return null;
  }
  const canPrompt = problem === 'requestable';
  return (
    <Dialog
      icon={canPrompt ? MapPin : MapPinOff}
      title={t(`location.${problem}.title`)}
      body={t(`location.${problem}.body`)}
      action={{
        label: t(canPrompt ? 'common.continue' : 'common.openSettings'),
        onPress: () => dispatch(resolveLocationProblem(problem)),
      }}
      dismissLabel={t('common.notNow')}
      onDismiss={() => dispatch(locationProblemChanged(null))}
    />
  );
}
