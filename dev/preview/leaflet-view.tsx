import L from 'leaflet';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';

import { MAX_ZOOM, MIN_ZOOM } from '@/constants/map';
import type { Position } from '@/lib/api/types';
import { offsetPosition, type Camera } from '@/lib/geometry/viewport';
import type { MapViewProps } from '@/platform/map';

export const LeafletContext = createContext<L.Map | null>(null);

export function toLatLng({ lat, lon }: Position): L.LatLng {
  return L.latLng(lat, lon);
}

export function fromLatLng({ lat, lng }: L.LatLng): Position {
  return { lat, lon: lng };
}

/** Stands in for react-native-maps. It has no provider, so it always shows Kwispel's tiles. */
export function LeafletView(props: MapViewProps): ReactNode {
  const { ref, size, bottomInset, initialCamera, tiles, onCameraChange, onPress } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<L.Map>(null);
  const [map, setMap] = useState<L.Map | null>(null);

  // Leaflet centres on the whole view, a camera on the area above the inset.
  const getViewCenter = (camera: Camera) => toLatLng(offsetPosition(camera, 0, bottomInset / 2));

  const createMap = useEffectEvent((container: HTMLElement) =>
    L.map(container, {
      center: getViewCenter(initialCamera),
      zoom: initialCamera.zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0,
      wheelPxPerZoomLevel: 30,
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
    }),
  );
  const reportCamera = useEffectEvent(({ target }: L.LeafletEvent) => {
    const view = { center: fromLatLng(target.getCenter()), zoom: target.getZoom() };
    onCameraChange({ center: offsetPosition(view, 0, -bottomInset / 2), zoom: view.zoom });
  });
  const reportPress = useEffectEvent(({ latlng }: L.LeafletMouseEvent) =>
    onPress?.(fromLatLng(latlng)),
  );

  useEffect(() => {
    if (!containerRef.current) return;
    const createdMap = createMap(containerRef.current);
    createdMap.on('moveend', (event) => reportCamera(event));
    createdMap.on('click', (event) => reportPress(event));
    // Browser tests move the map and project positions through its element.
    Object.assign(containerRef.current, { leafletMap: createdMap });
    mapRef.current = createdMap;
    setMap(createdMap);
    return () => void createdMap.stop().remove();
  }, []);

  useEffect(() => void map?.invalidateSize(), [map, size]);

  const urlTemplate = tiles?.urlTemplate;
  useEffect(() => {
    if (!map || !urlTemplate) return;
    const layer = L.tileLayer(urlTemplate, { maxZoom: MAX_ZOOM, updateWhenZooming: false });
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, urlTemplate]);

  useImperativeHandle(ref, () => ({
    moveCamera(camera, durationMs) {
      const options = { animate: durationMs > 0, duration: durationMs / 1000 };
      mapRef.current?.flyTo(getViewCenter(camera), camera.zoom, options);
    },
  }));

  return (
    <div ref={containerRef} data-testid="map" className="preview-map" style={size}>
      <LeafletContext value={map}>{map && props.children}</LeafletContext>
    </div>
  );
}
