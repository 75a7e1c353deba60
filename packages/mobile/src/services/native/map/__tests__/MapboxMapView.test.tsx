// Tests of what the map passes to Mapbox.

import NetInfo from '@react-native-community/netinfo';
import {
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
} from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MapboxMapView from '../MapboxMapView';
import { STYLE_TIMEOUT_MS } from '../useBaseMap';
import { CAMERA_UPDATE_INTERVAL_MS } from '../useVisibleCamera';
import {
  buildMapProps,
  CAMERA,
  DIAGONAL_LAYER,
  EXPECTED_VIEWPORT,
  LAYOUT_EVENT,
  LINE_PAINT,
} from './mapProps';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('@rnmapbox/maps', () => ({
  Camera: 'Camera',
  LineLayer: 'LineLayer',
  MapView: 'MapView',
  ShapeSource: jest.fn(() => null),
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
}));
jest.mock('react-native-config', () => ({
  SERVER_URL: 'https://quadrello.example',
  MAPBOX_ACCESS_TOKEN: 'pk.test',
}));
jest.useFakeTimers();

async function renderMap(overrides) {
  const props = buildMapProps(overrides);
  const setCamera = jest.fn();
  render(<MapboxMapView {...props} />, {
    createNodeMock: () => ({ setCamera }),
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  fireEvent(screen.root, 'layout', LAYOUT_EVENT);
  const updateProps = changes =>
    screen.rerender(<MapboxMapView {...props} {...changes} />);
  return { ...props, setCamera, updateProps };
}

function getProps(type) {
  return screen.UNSAFE_getByType(type).props;
}

function emitMapEvent(handlerName, event) {
  act(() => getProps('MapView')[handlerName](event));
}

function emitCameraChange({ zoom, isGestureActive }) {
  emitMapEvent('onCameraChanged', {
    properties: { center: [8, 47], zoom },
    gestures: { isGestureActive },
  });
}

function emitNetworkState(isConnected) {
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  act(() => emitState({ isConnected }));
}

describe('set-up', () => {
  it('mounts no map before Mapbox is set up', () => {
    render(<MapboxMapView {...buildMapProps()} />);

    expect(screen.UNSAFE_queryByType('MapView')).toBeNull();
    screen.unmount();
  });

  it('sets the token and turns telemetry off once for all maps', async () => {
    await renderMap();
    await renderMap();

    expect(setAccessToken.mock.calls).toEqual([['pk.test']]);
    expect(setTelemetryEnabled.mock.calls).toEqual([[false]]);
  });

  it('keeps the logo and the attribution above bottomInset', async () => {
    await renderMap({ bottomInset: 200 });

    expect(getProps('MapView')).toMatchObject({
      logoPosition: { bottom: 208 },
      attributionPosition: { bottom: 208 },
    });
  });
});

describe('base map', () => {
  it('uses the style of the colour scheme', async () => {
    await renderMap({ colorScheme: 'dark' });

    expect(getProps('MapView').styleURL).toBe(
      'mapbox://styles/mapbox/dark-v11'
    );
  });

  it('replaces a style that fails to load with a plain background', async () => {
    await renderMap();

    emitMapEvent('onMapLoadingError');

    const { styleURL, styleJSON } = getProps('MapView');
    expect(styleURL).toBeUndefined();
    expect(JSON.parse(styleJSON).layers).toMatchObject([
      { type: 'background' },
    ]);
  });

  it('reports no base map when the style request times out', async () => {
    const { onBaseMapChange } = await renderMap();

    act(() => jest.advanceTimersByTime(STYLE_TIMEOUT_MS));

    expect(onBaseMapChange).toHaveBeenLastCalledWith(false);
  });

  it('keeps a loaded style when a base tile fails to load', async () => {
    const { onBaseMapChange } = await renderMap();

    emitMapEvent('onDidFinishLoadingStyle');
    emitMapEvent('onMapLoadingError');

    expect(onBaseMapChange.mock.calls).toEqual([[true]]);
  });

  it('loads the base map again when the network returns', async () => {
    const { onBaseMapChange } = await renderMap();
    emitMapEvent('onMapLoadingError');

    emitNetworkState(false);
    emitNetworkState(true);

    expect(onBaseMapChange.mock.calls).toEqual([[true], [false], [true]]);
  });
});

describe('layers', () => {
  it('gives a dashed line butt caps', async () => {
    const paints = [{ ...LINE_PAINT, lineDasharray: [2, 1] }];
    await renderMap({ layers: [{ ...DIAGONAL_LAYER, paints }] });

    expect(getProps('LineLayer').style).toMatchObject({
      lineDasharray: [2, 1],
      lineCap: 'butt',
    });
  });

  it('does not resend the geometry when only a paint changes', async () => {
    const { updateProps } = await renderMap();
    ShapeSource.mockClear();

    const paints = [{ ...LINE_PAINT, lineOpacity: 0.5 }];
    updateProps({ layers: [{ ...DIAGONAL_LAYER, paints }] });

    expect(ShapeSource).not.toHaveBeenCalled();
  });

  it('empties the source when the geometry becomes null', async () => {
    const { updateProps } = await renderMap();

    updateProps({ layers: [{ ...DIAGONAL_LAYER, geometry: null }] });

    const [{ shape }] = ShapeSource.mock.lastCall;
    expect(shape).toEqual({ type: 'FeatureCollection', features: [] });
  });
});

describe('camera', () => {
  it('reports the viewport after the first layout', async () => {
    const { onViewportChange } = await renderMap();

    expect(onViewportChange).toHaveBeenCalledWith(EXPECTED_VIEWPORT);
  });

  it('reports only the last of the camera changes in one interval', async () => {
    const { onViewportChange } = await renderMap();
    onViewportChange.mockClear();

    emitCameraChange({ zoom: 10, isGestureActive: true });
    emitCameraChange({ zoom: 9, isGestureActive: true });
    act(() => jest.advanceTimersByTime(CAMERA_UPDATE_INTERVAL_MS));

    expect(onViewportChange.mock.calls).toMatchObject([[{ zoom: 9 }]]);
  });

  it('reports the viewport of a new camera without an event from Mapbox', async () => {
    const { onViewportChange, updateProps } = await renderMap();

    updateProps({ camera: { ...CAMERA, zoom: 9 } });
    act(() => jest.advanceTimersByTime(CAMERA_UPDATE_INTERVAL_MS));

    expect(onViewportChange.mock.lastCall).toMatchObject([{ zoom: 9 }]);
  });

  it('moves to a new camera object with equal values', async () => {
    const { setCamera, updateProps } = await renderMap();

    updateProps({ camera: { ...CAMERA } });

    expect(setCamera.mock.calls).toMatchObject([
      [
        {
          centerCoordinate: [CAMERA.center.lon, CAMERA.center.lat],
          zoomLevel: 12,
        },
      ],
    ]);
  });

  it('keeps the position of a gesture when the style changes', async () => {
    const { updateProps } = await renderMap();
    emitCameraChange({ zoom: 9, isGestureActive: true });

    updateProps({ colorScheme: 'dark' });

    expect(getProps('Camera').defaultSettings).toMatchObject({
      centerCoordinate: [8, 47],
      zoomLevel: 9,
    });
  });

  it('calls onGesture for a gesture and not for an animation', async () => {
    const { onGesture } = await renderMap();

    emitCameraChange({ zoom: 10, isGestureActive: false });
    emitCameraChange({ zoom: 9, isGestureActive: true });

    expect(onGesture).toHaveBeenCalledTimes(1);
  });

  it('reports the position of a press', async () => {
    const { onPress } = await renderMap();

    emitMapEvent('onPress', { geometry: { coordinates: [8, 47] } });

    expect(onPress).toHaveBeenCalledWith({ lat: 47, lon: 8 });
  });
});
