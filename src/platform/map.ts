import type { ComponentType, ReactNode, Ref } from 'react';

import type { Position } from '@/lib/api/types';
import type { Camera, Size } from '@/lib/geometry/viewport';

export interface MapHandle {
  moveCamera(camera: Camera, durationMs: number): void;
}

export interface TileSource {
  urlTemplate: string;
  /** Changes with the server's map data. Tiles cached under another version are dropped. */
  version: string;
  isOffline: boolean;
  /** True where the tiles have no streets at this zoom, so a provider's own map is better. */
  lacksDetail: boolean;
}

export interface MapViewProps {
  ref: Ref<MapHandle>;
  size: Size;
  /** The height that a sheet covers. A camera's centre is the centre of the area above it. */
  bottomInset: number;
  initialCamera: Camera;
  /** Undefined until the device has learned the version of the tiles. */
  tiles: TileSource | undefined;
  onCameraChange(camera: Camera): void;
  /** A press on the map itself: not on a marker, nor on a polygon that has `onPress`. */
  onPress?(position: Position): void;
  children?: ReactNode;
}

export interface MapMarkerProps {
  position: Position;
  /** The size of `children`. A native map draws them once: change `key` to draw them again. */
  size: Size;
  anchor: 'center' | 'bottom';
  label: string;
  zIndex?: number;
  onPress?(): void;
  /** Makes the marker draggable. Called when the drag ends. */
  onDragEnd?(position: Position): void;
  children: ReactNode;
}

export interface MapPolygonProps {
  /** Two vertices draw a line. */
  vertices: Position[];
  /** A six-digit hexadecimal colour, for the outline and the translucent fill. */
  color: string;
  isDashed?: boolean;
  onPress?(): void;
}

export interface MapComponents {
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Polygon: ComponentType<MapPolygonProps>;
}
