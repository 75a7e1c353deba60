// The layout of every map screen: a full-screen map, a header, a button that
// recentres the map, and a bottom sheet with the children.

import { getTileIdAt, type TileId } from '@quadrello/shared';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Scan from 'lucide-react-native/icons/scan';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import type { MapFocus } from '../../helpers/map/camera';
import {
  updateTileWindow,
  type TileWindow,
} from '../../helpers/map/tileWindow';
import { useMapCamera } from '../../hooks/useMapCamera';
import type { MapContent } from '../../hooks/useMapGeometries';
import { useMapLayers } from '../../hooks/useMapLayers';
import { CONTROL_SIZES, SPACING } from '../../theme/theme';
import Badge from '../common/Badge';
import IconButton from '../common/IconButton';
import StatusBarScrim from '../common/StatusBarScrim';
import RideBanners from '../ride/RideBanners';
import MapSheet from './MapSheet';
import MapSummary from './MapSummary';

// Used until the sheet has been measured.
const ESTIMATED_SHEET_HEIGHT = 240;

interface MapPageProps {
  content: MapContent;
  focus: MapFocus;
  /** A new value moves the map to the focus even after the user moved it. */
  focusKey?: unknown;
  header?: ReactNode;
  /** Floating buttons beside the one that recentres. */
  buttons?: ReactNode;
  children: ReactNode;
  /** Controls that stay in view when the sheet scrolls. */
  footer?: ReactNode;
  onTilePress?(tileId: TileId): void;
  onRecenter?(): void;
}

export default function MapPage({
  content,
  focus,
  focusKey,
  header,
  buttons,
  children,
  footer,
  onTilePress,
  onRecenter,
}: MapPageProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { colorScheme } = useTheme();
  const { top } = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState(ESTIMATED_SHEET_HEIGHT);
  const [tileWindow, setTileWindow] = useState<TileWindow | null>(null);
  const [hasBaseMap, setHasBaseMap] = useState(true);
  const zoomRef = useRef<number>(undefined);
  const layers = useMapLayers(content, tileWindow);
  const { camera, holdCamera, recenterCamera } = useMapCamera(
    focus,
    focusKey,
    top + CONTROL_SIZES.regular,
    sheetHeight
  );

  return (
    <View style={styles.page}>
      <View style={StyleSheet.absoluteFill}>
        <MapView
          colorScheme={colorScheme}
          camera={camera}
          layers={layers}
          bottomInset={sheetHeight}
          onViewportChange={viewport => {
            zoomRef.current = viewport.zoom;
            setTileWindow(current => updateTileWindow(current, viewport));
          }}
          onGesture={holdCamera}
          onPress={position => {
            if (onTilePress) {
              holdCamera();
              onTilePress(getTileIdAt(position));
            }
          }}
          onBaseMapChange={setHasBaseMap}
        />
        <StatusBarScrim />
      </View>
      <View
        style={[
          styles.overlay,
          { paddingTop: top + SPACING.s, marginBottom: sheetHeight },
        ]}
      >
        {header}
        <RideBanners />
        {!hasBaseMap && (
          <View style={styles.status}>
            <Badge tone="neutral" label={t('map.noBaseMap')} />
          </View>
        )}
        <View style={styles.freeArea}>
          <MapSummary />
          <View style={[StyleSheet.absoluteFill, styles.buttons]}>
            <IconButton
              variant="floating"
              icon={'center' in focus ? LocateFixed : Scan}
              label={t('map.recenter')}
              onPress={() => {
                recenterCamera(zoomRef.current);
                onRecenter?.();
              }}
            />
            {buttons}
          </View>
        </View>
      </View>
      <MapSheet footer={footer} onHeightChange={setSheetHeight}>
        {children}
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  overlay: {
    flex: 1,
    gap: SPACING.s,
    padding: SPACING.l,
    pointerEvents: 'box-none',
  },
  freeArea: { flex: 1, pointerEvents: 'box-none' },
  status: { alignSelf: 'flex-start' },
  // A column from the bottom right, which continues leftward when it is too tall.
  buttons: {
    flexDirection: 'column-reverse',
    flexWrap: 'wrap-reverse',
    gap: SPACING.s,
    pointerEvents: 'box-none',
  },
});
