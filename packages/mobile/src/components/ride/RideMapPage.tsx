// A map page that shows a finished ride's track and new tiles.

import { useMemo, type ReactNode } from 'react';
import { createContentFocus } from '../../helpers/map/camera';
import type { MappedRide } from '../../helpers/unsentRide';
import { useHomeFocus } from '../../hooks/useHomeFocus';
import MapPage from '../map/MapPage';

interface RideMapPageProps extends Omit<MappedRide, 'ride'> {
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export default function RideMapPage({
  lineParts,
  newTileIds,
  header,
  footer,
  children,
}: RideMapPageProps): ReactNode {
  const homeFocus = useHomeFocus();
  const rideFocus = useMemo(
    () => createContentFocus(lineParts.flat(), newTileIds),
    [lineParts, newTileIds]
  );
  return (
    <MapPage
      content={{ trackParts: lineParts, newTileIds }}
      focus={rideFocus ?? homeFocus}
      header={header}
      footer={footer}
    >
      {children}
    </MapPage>
  );
}
