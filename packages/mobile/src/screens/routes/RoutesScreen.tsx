// The rider's routes, each with the tiles that it would claim.

import type { RouteSummary } from '@quadrello/shared';
import Route from 'lucide-react-native/icons/route';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import DeleteDialog from '../../components/common/DeleteDialog';
import EmptyState from '../../components/common/EmptyState';
import ListPage from '../../components/common/ListPage';
import LoadingState from '../../components/common/LoadingState';
import StaleDataCallout from '../../components/common/StaleDataCallout';
import RouteCard from '../../components/routes/RouteCard';
import RouteSources from '../../components/routes/RouteSources';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ScreenProps } from '../../navigation/types';
import { reportError } from '../../store/thunks/failures';
import {
  closeUnusedRoute,
  deleteSavedRoute,
  openRoute,
  refreshRoutes,
} from '../../store/thunks/routes';

export default function RoutesScreen({
  navigation,
}: ScreenProps<'Routes'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { data: routes, errorCode } = useAppSelector(state => state.routes);
  const [routeToDelete, setRouteToDelete] = useState<RouteSummary | null>(null);
  const [openingRouteId, setOpeningRouteId] = useState<string | null>(null);
  const refresh = useAsyncAction();
  const reloadRoutes = (): Promise<void> => refresh.runThunk(refreshRoutes());

  useEffect(() => {
    void dispatch(refreshRoutes());
  }, [dispatch]);

  async function followRoute(routeId: string): Promise<void> {
    setOpeningRouteId(routeId);
    try {
      await dispatch(openRoute(routeId));
      if (navigation.isFocused()) {
        navigation.navigate('Ride');
      } else {
        dispatch(closeUnusedRoute());
      }
    } catch (error) {
      dispatch(reportError(error));
    }
    setOpeningRouteId(null);
  }

  return (
    <>
      <ListPage
        title={t('routes.title')}
        header={
          <>
            <RouteSources />
            {!routes && (
              <LoadingState errorCode={errorCode} onRetry={reloadRoutes} />
            )}
            {routes && errorCode && <StaleDataCallout onRetry={reloadRoutes} />}
            {routes?.length === 0 && (
              <EmptyState
                icon={Route}
                title={t('routes.emptyTitle')}
                body={t('routes.emptyBody')}
              />
            )}
          </>
        }
        data={routes}
        keyExtractor={route => route.id}
        renderItem={({ item }) => (
          <RouteCard
            route={item}
            isOpening={item.id === openingRouteId}
            onOpen={() => followRoute(item.id)}
            onDelete={() => setRouteToDelete(item)}
          />
        )}
        refreshing={refresh.isPending}
        onRefresh={reloadRoutes}
      />
      {routeToDelete && (
        <DeleteDialog
          title={t('routes.deleteTitle')}
          body={t('routes.deleteBody', { name: routeToDelete.name })}
          confirmLabel={t('common.delete')}
          deletion={deleteSavedRoute(routeToDelete.id)}
          onDeleted={() => setRouteToDelete(null)}
          onDismiss={() => setRouteToDelete(null)}
        />
      )}
    </>
  );
}
