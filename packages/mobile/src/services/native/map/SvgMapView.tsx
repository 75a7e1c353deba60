// The map of a build without a Mapbox token: the layers on a plain background.
// It follows `camera` and has no pan or zoom gestures.

import { useEffect, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
} from 'react-native';
import Svg from 'react-native-svg';
import type { MapViewProps } from '../../device';
import { MAP_STYLES } from './mapStyles';
import { unprojectPoint } from './projection';
import SvgLayer from './SvgLayer';
import { useProjection } from './useProjection';

export default function SvgMapView({
  colorScheme,
  camera,
  layers,
  onViewportChange,
  onPress,
  onBaseMapChange,
}: MapViewProps): ReactElement {
  const { projection, handleLayout } = useProjection(camera, onViewportChange);
  const { backgroundColor } = MAP_STYLES[colorScheme];

  useEffect(() => {
    onBaseMapChange(false);
  }, [onBaseMapChange]);

  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    if (projection !== null) {
      const point = { x: nativeEvent.locationX, y: nativeEvent.locationY };
      onPress(unprojectPoint(projection, point));
    }
  }

  return (
    <Pressable
      accessible={false}
      style={[styles.map, { backgroundColor }]}
      onLayout={handleLayout}
      onPress={handlePress}
    >
      {projection !== null && (
        <Svg style={StyleSheet.absoluteFill}>
          {layers.map(layer => (
            <SvgLayer key={layer.id} layer={layer} projection={projection} />
          ))}
        </Svg>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // `box-only` keeps locationX and locationY relative to the map.
  map: { flex: 1, pointerEvents: 'box-only' },
});
