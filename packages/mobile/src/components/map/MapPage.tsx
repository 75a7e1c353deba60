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
import { useMapLayers, type MapContent } from '../../hooks/useMapLayers';
import { CONTROL_SIZES, SPACING } from '../../theme/theme';
import Badge from '../common/Badge';
import IconButton from '../common/IconButton';
import MapSheet from './MapSheet';
import MapSummary from './MapSummary';
import StatusBarScrim from './StatusBarScrim';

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
        <MapSummary />
        <View style={styles.buttons}>
          {!hasBaseMap && <Badge tone="neutral" label={t('map.noBaseMap')} />}
          {buttons}
          <IconButton
            variant="floating"
            icon={'center' in focus ? LocateFixed : Scan}
            label={t('map.recenter')}
            onPress={() => {
              recenterCamera(zoomRef.current);
              onRecenter?.();
            }}
          />
        </View>
      </View>
      <MapSheet onHeightChange={setSheetHeight}>{children}</MapSheet>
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
  buttons: {
    position: 'absolute',
    right: SPACING.l,
    bottom: SPACING.l,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    pointerEvents: 'box-none',
  },
});
