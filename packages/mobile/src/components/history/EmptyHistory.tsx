// What History shows without a ride: loading, no rides, or no match.

import Bike from 'lucide-react-native/icons/bike';
import Funnel from 'lucide-react-native/icons/funnel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectVisibleRideList } from '../../store/selectors/history';
import { filterHistory, refreshHistory } from '../../store/thunks/history';
import EmptyState from '../common/EmptyState';
import LoadingState from '../common/LoadingState';

export default function EmptyHistory(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { data, errorCode, source } = useAppSelector(selectVisibleRideList);
  if (!data) {
    return (
      <LoadingState
        errorCode={errorCode}
        onRetry={() => dispatch(refreshHistory())}
      />
    );
  }
  return source ? (
    <EmptyState
      icon={Funnel}
      title={t('history.noMatchTitle')}
      body={t('history.noMatchBody')}
      action={{
        label: t('history.showAll'),
        onPress: () => dispatch(filterHistory(null)),
      }}
    />
  ) : (
    <EmptyState
      icon={Bike}
      title={t('history.emptyTitle')}
      body={t('history.emptyBody')}
      action={{
        label: t('home.record'),
        onPress: () => navigation.navigate('Ride'),
      }}
    />
  );
}
