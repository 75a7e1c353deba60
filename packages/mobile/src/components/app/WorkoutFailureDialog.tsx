// Reports a ride that could not be written to the health store.

import Activity from 'lucide-react-native/icons/activity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { workoutFailureDismissed } from '../../store/slices/workouts';
import { writeWorkout } from '../../store/thunks/workouts';
import Button from '../common/Button';
import Dialog from '../common/Dialog';

export default function WorkoutFailureDialog(): ReactNode {
  const { t } = useTranslation();
  const { healthStore } = useServices();
  const dispatch = useAppDispatch();
  const failure = useAppSelector(state => state.workoutFailure);
  if (!failure) {
    return null;
  }
  const store = healthStore.displayName;
  return (
    <Dialog
      icon={Activity}
      title={t('health.writeFailedTitle', { store })}
      body={`${t('health.rideIsSafe')} ${t(`health.problems.${failure.reason}`, { store })}`}
      action={{
        label: t('common.retry'),
        onPress() {
          dispatch(workoutFailureDismissed());
          void dispatch(writeWorkout(failure.workout));
        },
      }}
      dismissLabel={t('common.close')}
      onDismiss={() => dispatch(workoutFailureDismissed())}
    >
      {failure.reason === 'denied' && (
        <Button
          variant="text"
          size="regular"
          label={t('health.open', { store })}
          onPress={() => healthStore.openSettings()}
        />
      )}
    </Dialog>
  );
}
