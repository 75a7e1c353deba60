// The home screen: claimed tiles, the square and the next square on the map.

import type { TileId } from '@quadrello/shared';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import HomeHeader from '../../components/home/HomeHeader';
import HomePanel from '../../components/home/HomePanel';
import TilePanel from '../../components/home/TilePanel';
import MapPage from '../../components/map/MapPage';
import { createContentFocus } from '../../helpers/map/camera';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAppSelector } from '../../hooks/useAppStore';
import { useHomeFocus } from '../../hooks/useHomeFocus';
import type { ScreenProps } from '../../navigation/types';
import { selectRide } from '../../store/selectors/recording';
import {
  selectNextSquare,
  selectTodayTileIds,
} from '../../store/selectors/tiles';

export default function HomeMapScreen({
  navigation,
  route: { params },
}: ScreenProps<'Map'>): ReactNode {
  const rideId = useAppSelector(state => selectRide(state)?.id);
  const newTileIds = useAppSelector(selectTodayTileIds);
  const targetTileIds = useAppSelector(selectNextSquare)?.missingTileIds;
  const [selectedTileId, setSelectedTileId] = useState<TileId>();
  const homeFocus = useHomeFocus();
  const requestedFocus = useMemo(
    () => params?.focus && createContentFocus([], targetTileIds ?? []),
    [params, targetTileIds]
  );

  const closeTilePanel = (): void => setSelectedTileId(undefined);
  useAndroidBack(selectedTileId === undefined ? undefined : closeTilePanel);

  // Shows a ride that was recovered at start or joined from the watch.
  useEffect(() => {
    if (rideId && navigation.isFocused()) {
      navigation.navigate('Ride');
    }
  }, [rideId, navigation]);

  return (
    <MapPage
      content={{ newTileIds, targetTileIds, selectedTileId }}
      focus={requestedFocus ?? homeFocus}
      focusKey={params}
      header={<HomeHeader />}
      onTilePress={tileId =>
        setSelectedTileId(tileId === selectedTileId ? undefined : tileId)
      }
      onRecenter={() => navigation.setParams({ focus: undefined })}
    >
      {selectedTileId === undefined ? (
        <HomePanel />
      ) : (
        <TilePanel tileId={selectedTileId} onClose={closeTilePanel} />
      )}
    </MapPage>
  );
}
