// The map on Mapbox. It has no location component, which would read location
// outside a ride: the rider's position is one of the layers.

import { MapView, type MapState } from '@rnmapbox/maps';
import type { Feature, Point } from 'geojson';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../device';
import MapboxCamera from './MapboxCamera';
import MapboxLayer from './MapboxLayer';
import { buildPlainStyle, MAP_STYLES } from './mapStyles';
import type { CameraPosition } from './projection';
import { useBaseMap } from './useBaseMap';
import { useMapboxSetup } from './useMapboxSetup';
import { useProjection } from './useProjection';
import { useVisibleCamera } from './useVisibleCamera';

const LOGO_MARGIN = 8;
const LOGO_WIDTH = 88;

export default function MapboxMapView({
  colorScheme,
  camera,
  layers,
  bottomInset,
  onViewportChange,
  onGesture,
  onPress,
  onBaseMapChange,
}: MapViewProps): ReactElement {
  const { styleUrl, backgroundColor } = MAP_STYLES[colorScheme];
  const isMapboxReady = useMapboxSetup();
  const baseMap = useBaseMap(styleUrl);
  const [visibleCamera, setVisibleCamera] = useVisibleCamera(camera);
  const { handleLayout } = useProjection(visibleCamera, onViewportChange);
  const gesturePositionRef = useRef<CameraPosition | null>(null);

  useEffect(() => {
    gesturePositionRef.current = null;
    // Mapbox reports no move that precedes the mounting of its native view.
    setVisibleCamera(camera);
  }, [camera, setVisibleCamera]);

  useEffect(() => {
    onBaseMapChange(baseMap.isAvailable);
  }, [baseMap.isAvailable, onBaseMapChange]);

  // MapView makes a native call whenever the identity of a handler changes.
  const handleCameraChange = useCallback(
    ({ properties, gestures }: MapState) => {
      const [lon, lat] = properties.center;
      const position = { center: { lat, lon }, zoom: properties.zoom };
      setVisibleCamera(position);
      if (gestures.isGestureActive) {
        gesturePositionRef.current = position;
        onGesture();
      }
    },
    [setVisibleCamera, onGesture]
  );

  function handlePress({ geometry }: Feature<Point>): void {
    const [lon, lat] = geometry.coordinates;
    onPress({ lat, lon });
  }

  const styleProps = baseMap.isAvailable
    ? { styleURL: styleUrl }
    : { styleJSON: buildPlainStyle(backgroundColor) };
  const bottom = bottomInset + LOGO_MARGIN;

  return (
    <View style={[styles.map, { backgroundColor }]} onLayout={handleLayout}>
      {isMapboxReady && (
        <MapView
          // Android can crash on a source update during a style change, so
          // each style gets a new map.
          key={`${colorScheme}-${baseMap.isAvailable}`}
          {...styleProps}
          style={styles.map}
          projection="mercator"
          pitchEnabled={false}
          rotateEnabled={false}
          scaleBarEnabled={false}
          // A SurfaceView ignores rounded corners and screen transitions.
          surfaceView={false}
          requestDisallowInterceptTouchEvent
          logoPosition={{ bottom, left: LOGO_MARGIN }}
          attributionPosition={{ bottom, left: LOGO_MARGIN + LOGO_WIDTH }}
          onCameraChanged={handleCameraChange}
          onPress={handlePress}
          onDidFinishLoadingStyle={baseMap.handleStyleLoad}
          // The iOS SDK sometimes omits the style event.
          onDidFinishLoadingMap={baseMap.handleStyleLoad}
          onMapLoadingError={baseMap.handleLoadError}
        >
          <MapboxCamera
            camera={camera}
            gesturePositionRef={gesturePositionRef}
          />
          {layers.map(layer => (
            <MapboxLayer key={layer.id} layer={layer} />
          ))}
        </MapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
