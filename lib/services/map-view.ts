import type { ReactElement } from 'react';

import type { Coordinates } from '@/lib/domain/types';

/** The area to show. The map moves only when it receives another camera object. */
export interface MapCamera {
  center: Coordinates;
  /** The distance across the shorter side of the view. */
  spanM: number;
}

export interface MapCircle {
  id: string;
  center: Coordinates;
  radiusM: number;
  strokeColor: string;
  fillColor: string;
}

export interface MapMarker {
  id: string;
  position: Coordinates;
  /** Drawn centered on `position`. */
  view: ReactElement;
  onDrag?: (position: Coordinates) => void;
  /** Makes the marker draggable. Called with the position at which the drag ends. */
  onDragEnd?: (position: Coordinates) => void;
}

/** All coordinates are WGS-84. The map fills its parent. */
export interface MapViewProps {
  camera: MapCamera;
  circles: MapCircle[];
  markers: MapMarker[];
  isDark: boolean;
  /** Called with the position of a tap. */
  onPress?: (position: Coordinates) => void;
}
