// The current ride: Record until it is finished, then its summary. It follows
// the store, because the watch can also stop, save or discard the ride.

import { useEffect, useRef, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/types';
import { closeUnusedRoute } from '../../store/thunks/routes';
import RecordScreen from './RecordScreen';
import RideSummaryScreen from './RideSummaryScreen';

export default function RideScreen({
  navigation,
}: ScreenProps<'Ride'>): ReactNode {
  const dispatch = useAppDispatch();
  const finishedRide = useAppSelector(({ recording: { ride } }) =>
    ride?.state === 'finished' ? ride : null
  );
  const closedRide = useAppSelector(state => state.recording.closedRide);
  const hasRideClosed = closedRide !== useRef(closedRide).current;

  useEffect(() => {
    if (hasRideClosed) {
      navigation.popTo('Map', {});
    }
  }, [hasRideClosed, navigation]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        dispatch(closeUnusedRoute())
      ),
    [navigation, dispatch]
  );

  if (hasRideClosed) {
    return null;
  }
  return finishedRide ? (
    <RideSummaryScreen ride={finishedRide} />
  ) : (
    <RecordScreen />
  );
}
