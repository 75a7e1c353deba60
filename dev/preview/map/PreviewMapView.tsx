// The MapView stand-in of the preview, drawn by MapLibre.

import 'maplibre-gl/dist/maplibre-gl.css';
import './map.css';
import type { MapViewProps } from '@quadrello/mobile/src/services/device';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
} from 'react';
import { MapOptionsContext } from './mapOptions';
import { PreviewMap } from './previewMap';

export default function PreviewMapView(props: MapViewProps): ReactElement {
  const options = useContext(MapOptionsContext);
  const { hasBaseMap } = options;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<PreviewMap>(null);
  const createMap = useEffectEvent(
    (container: HTMLElement) =>
      new PreviewMap(container, { ...props, ...options })
  );
  const reportBaseMap = useEffectEvent(props.onBaseMapChange);

  useEffect(() => {
    const map = containerRef.current && createMap(containerRef.current);
    mapRef.current = map;
    return () => map?.remove();
  }, []);

  useEffect(() => {
    mapRef.current?.updateProps({ ...props, ...options });
  }, [props, options]);

  useEffect(() => {
    reportBaseMap(hasBaseMap);
  }, [hasBaseMap]);

  return (
    <div className="map" style={{ colorScheme: props.colorScheme }}>
      <div ref={containerRef} className="map-canvas" />
      {hasBaseMap && (
        <small
          className="map-attribution"
          style={{ bottom: props.bottomInset }}
        >
          © OpenStreetMap contributors
        </small>
      )}
    </div>
  );
}
