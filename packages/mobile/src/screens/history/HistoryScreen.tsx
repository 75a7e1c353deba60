// All rides, newest first, by month and filtered by source.

import { RIDE_SOURCES } from '@quadrello/shared';
import Download from 'lucide-react-native/icons/download';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ChipGroup from '../../components/common/ChipGroup';
import ErrorCallout from '../../components/common/ErrorCallout';
import ListPage from '../../components/common/ListPage';
import Skeleton from '../../components/common/Skeleton';
import StaleDataCallout from '../../components/common/StaleDataCallout';
import EmptyHistory from '../../components/history/EmptyHistory';
import HistoryListItem from '../../components/history/HistoryListItem';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ScreenProps } from '../../navigation/types';
import {
  selectHistoryItems,
  selectVisibleRideList,
} from '../../store/selectors/history';
import { filterHistory, loadNextHistoryPage } from '../../store/thunks/history';
import { retryAndSync } from '../../store/thunks/sync';

export default function HistoryScreen({
  navigation,
}: ScreenProps<'History'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectHistoryItems);
  const { data, errorCode, source } = useAppSelector(selectVisibleRideList);
  const refresh = useAsyncAction();
  const refreshRides = (): Promise<void> => refresh.runThunk(retryAndSync());
  const loadNextPage = (): Promise<void> => dispatch(loadNextHistoryPage());

  useEffect(() => {
    void dispatch(filterHistory(null));
  }, [dispatch]);

  return (
    <ListPage
      title={t('history.title')}
      action={{
        icon: Download,
        label: t('imports.title'),
        onPress: () => navigation.navigate('Import'),
      }}
      header={
        <>
          <ChipGroup
            options={[null, ...RIDE_SOURCES].map(value => ({
              value,
              label: t(`history.filters.${value ?? 'all'}`),
            }))}
            selectedValue={source}
            onSelect={value => dispatch(filterHistory(value))}
          />
          {items.length === 0 ? (
            <EmptyHistory />
          ) : (
            errorCode && <StaleDataCallout onRetry={refreshRides} />
          )}
        </>
      }
      footer={
        Boolean(data?.nextCursor) &&
        (errorCode ? (
          <ErrorCallout errorCode={errorCode} onRetry={loadNextPage} />
        ) : (
          <Skeleton rowCount={1} />
        ))
      }
      data={items}
      keyExtractor={item => (item.type === 'month' ? item.month : item.ride.id)}
      getItemType={item => item.type}
      renderItem={({ item }) => <HistoryListItem item={item} />}
      refreshing={refresh.isPending}
      onRefresh={refreshRides}
      onEndReached={loadNextPage}
    />
  );
}
