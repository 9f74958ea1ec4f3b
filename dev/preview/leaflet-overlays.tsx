import L from 'leaflet';
import { use, useEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import { ZONE_OUTLINE } from '@/constants/map';
import type { MapMarkerProps, MapPolygonProps } from '@/platform/map';

import { fromLatLng, LeafletContext, toLatLng } from './leaflet-view';

const Z_INDEX_STEP = 1000;

function useLayer<Layer extends L.Layer>(createLayer: () => Layer): Layer {
  const map = use(LeafletContext);
  const [layer] = useState(createLayer);
  useEffect(() => {
    map?.addLayer(layer);
    return () => void layer.remove();
  }, [layer, map]);
  return layer;
}

function useLayerEvent(layer: L.Layer, type: string, listener: (() => void) | undefined): void {
  useEffect(() => {
    if (!listener) return;
    const handleEvent = () => listener();
    layer.on(type, handleEvent);
    return () => void layer.off(type, handleEvent);
  }, [layer, listener, type]);
}

export function LeafletMarker(props: MapMarkerProps): ReactNode {
  const { position, size, anchor, label, zIndex = 0, onPress, onDragEnd } = props;
  const [content] = useState(() => document.createElement('div'));
  const marker = useLayer(() =>
    L.marker(toLatLng(position), {
      icon: L.divIcon({
        html: content,
        className: '',
        iconSize: [size.width, size.height],
        iconAnchor: [size.width / 2, anchor === 'bottom' ? size.height : size.height / 2],
      }),
      interactive: Boolean(onPress ?? onDragEnd),
      draggable: Boolean(onDragEnd),
      autoPanOnFocus: false,
    }),
  );

  useEffect(() => void marker.setLatLng([position.lat, position.lon]), [marker, position]);
  useEffect(() => void marker.setZIndexOffset(zIndex * Z_INDEX_STEP), [marker, zIndex]);
  useEffect(() => marker.getElement()?.setAttribute('aria-label', label), [marker, label]);
  useLayerEvent(marker, 'click', onPress);
  useLayerEvent(marker, 'dragend', onDragEnd && (() => onDragEnd(fromLatLng(marker.getLatLng()))));

  return createPortal(props.children, content);
}

export function LeafletPolygon({ vertices, color, isDashed, onPress }: MapPolygonProps): ReactNode {
  const polygon = useLayer(() =>
    L.polygon([], {
      className: 'preview-zone',
      interactive: Boolean(onPress),
      bubblingMouseEvents: false,
    }),
  );

  useEffect(() => void polygon.setLatLngs(vertices.map(toLatLng)), [polygon, vertices]);
  useEffect(() => {
    polygon.setStyle({
      color,
      weight: ZONE_OUTLINE.width,
      lineCap: 'butt',
      dashArray: isDashed ? ZONE_OUTLINE.dashPattern : undefined,
      fillColor: color + ZONE_OUTLINE.fillAlphaHex,
      fillOpacity: 1,
    });
  }, [polygon, color, isDashed]);
  useLayerEvent(polygon, 'click', onPress);

  return null;
}
