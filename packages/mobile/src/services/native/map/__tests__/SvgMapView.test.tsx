// Tests of the map that a build without a Mapbox token shows.

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Circle, Path } from 'react-native-svg';
import SvgMapView from '../SvgMapView';
import {
  buildMapProps,
  CAMERA,
  DIAGONAL_LAYER,
  EXPECTED_VIEWPORT,
  LAYOUT_EVENT,
  LINE_PAINT,
} from './mapProps';

function renderMap(overrides) {
  const props = buildMapProps(overrides);
  render(<SvgMapView {...props} />);
  fireEvent(screen.root, 'layout', LAYOUT_EVENT);
  return props;
}

it('reports the viewport after the first layout', () => {
  expect(renderMap().onViewportChange).toHaveBeenCalledWith(EXPECTED_VIEWPORT);
});

it('reports that it has no base map', () => {
  expect(renderMap().onBaseMapChange).toHaveBeenCalledWith(false);
});

it('projects a line into the view', () => {
  renderMap();

  expect(screen.UNSAFE_getByType(Path).props.d).toMatch(
    /^M-?0\.0 -?0\.0L256\.0 256\.0$/
  );
});

it('scales dashes by the line width', () => {
  const paints = [{ ...LINE_PAINT, lineDasharray: [2, 1] }];
  renderMap({ layers: [{ ...DIAGONAL_LAYER, paints }] });

  expect(screen.UNSAFE_getByType(Path).props.strokeDasharray).toEqual([6, 3]);
});

it('draws a point as a circle', () => {
  const layer = {
    id: 'position',
    geometry: {
      type: 'Point',
      coordinates: [CAMERA.center.lon, CAMERA.center.lat],
    },
    paints: [
      {
        type: 'circle',
        circleColor: '#000',
        circleRadius: 6,
        circleOpacity: 1,
      },
    ],
  };
  renderMap({ layers: [layer] });

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    cx: 128,
    cy: 128,
    r: 6,
  });
});

it('reports the position of a press', () => {
  const { onPress } = renderMap();

  fireEvent.press(screen.root, {
    nativeEvent: { locationX: 256, locationY: 0 },
  });

  const { north, east } = EXPECTED_VIEWPORT.bounds;
  expect(onPress).toHaveBeenCalledWith({ lat: north, lon: east });
});
