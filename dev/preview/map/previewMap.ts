// Keeps one MapLibre map in step with the props of MapView.

import type {
  MapCamera,
  MapViewProps,
} from '@quadrello/mobile/src/services/device';
import type { Position } from '@quadrello/shared';
import { Map as MapLibreMap } from 'maplibre-gl';
import { buildBaseMapStyle } from './baseMapStyle';
import { addAppLayers } from './mapStyle';
import type { MapOptions } from './mapOptions';

type PreviewMapProps = MapViewProps & MapOptions;

const UNDRAWN_PIXEL_RATIO = 0.05;

const mountedMaps = new Set<PreviewMap>();

/** Screens below the top of the navigation stack keep their map, hidden. */
export function findVisibleMap(): PreviewMap | undefined {
  return [...mountedMaps].findLast(map => map.isVisible());
}

export class PreviewMap {
  private readonly map: MapLibreMap;
  private hasStyle = false;

  constructor(
    container: HTMLElement,
    public props: PreviewMapProps
  ) {
    this.map = new MapLibreMap({
      container,
      style: { version: 8, sources: {}, layers: [] },
      ...(!props.isMapDrawn && { pixelRatio: UNDRAWN_PIXEL_RATIO }),
      center: props.camera.center,
      zoom: props.camera.zoom,
      attributionControl: false,
      dragRotate: false,
      maxPitch: 0,
      fadeDuration: 0,
      // The style is typed, and validation would run for every GPS fix.
      validateStyle: false,
    });
    this.map.touchZoomRotate.disableRotation();
    this.map.keyboard.disableRotation();
    this.addListeners();
    mountedMaps.add(this);
  }

  updateProps(props: PreviewMapProps): void {
    const previous = this.props;
    this.props = props;
    if (props.camera !== previous.camera) {
      this.moveCamera(props.camera);
    }
    const hasStyleChanged =
      props.layers !== previous.layers ||
      props.colorScheme !== previous.colorScheme ||
      props.hasBaseMap !== previous.hasBaseMap;
    if (this.hasStyle && hasStyleChanged) {
      this.applyStyle();
    }
  }

  remove(): void {
    mountedMaps.delete(this);
    this.map.remove();
  }

  isVisible(): boolean {
    return this.map.getContainer().checkVisibility();
  }

  /** Resolves once all data is drawn and no animation runs. */
  async waitUntilIdle(): Promise<void> {
    this.map.triggerRepaint();
    await this.map.once('idle');
  }

  /** Returns the ids of the sources that have a feature on screen. */
  getDrawnSourceIds(): string[] {
    return [
      ...new Set(this.map.queryRenderedFeatures().map(({ source }) => source)),
    ];
  }

  /** Returns the coordinates of `position` in the page, in CSS pixels. */
  getPagePoint(position: Position): { x: number; y: number } {
    const { left, top } = this.map.getContainer().getBoundingClientRect();
    const { x, y } = this.map.project(position);
    return { x: left + x, y: top + y };
  }

  private addListeners(): void {
    this.map.once('style.load', () => {
      this.hasStyle = true;
      this.applyStyle();
      this.reportViewport();
    });
    this.map.on('moveend', () => this.reportViewport());
    this.map.on('movestart', ({ originalEvent }) => {
      if (originalEvent) {
        this.props.onGesture();
      }
    });
    this.map.on('click', ({ lngLat }) => {
      const { lat, lng } = lngLat.wrap();
      this.props.onPress({ lat, lon: lng });
    });
  }

  /** MapLibre applies only the differences from the current style. */
  private applyStyle(): void {
    const { colorScheme, hasBaseMap, isMapDrawn, layers } = this.props;
    // The browser does not throttle a hidden canvas, so its frames would queue
    // up in software rendering and delay the next visible map.
    if (isMapDrawn && this.isVisible()) {
      this.map.setStyle(
        addAppLayers(buildBaseMapStyle(colorScheme, hasBaseMap), layers)
      );
    }
  }

  private moveCamera({ center, zoom, animationMs }: MapCamera): void {
    this.map.easeTo({ center, zoom, duration: animationMs });
  }

  private reportViewport(): void {
    const [[west, south], [east, north]] = this.map.getBounds().toArray();
    this.props.onViewportChange({
      bounds: { west, south, east, north },
      zoom: this.map.getZoom(),
    });
  }
}
