import { useEffect, useEffectEvent, useState } from 'react';

import { useRuntime } from '@/hooks/use-runtime';
import { getSessionCoordinates } from '@/lib/domain/session';
import type { Coordinates, Zone } from '@/lib/domain/types';
import { acquireFix } from '@/lib/runtime/positioning';
import type { RuntimeState } from '@/lib/runtime/runtime';
import type { MapCamera } from '@/lib/services/map-view';

const INITIAL_RADIUS_M = 150;
const SPAN_PER_RADIUS = 3.6;
const OVERVIEW_SPAN_M = 3000;
const BEIJING: Coordinates = { lat: 39.9075, lng: 116.3913 };

export interface ZoneGeometry {
  /** Null until a new zone is placed. */
  center: Coordinates | null;
  radiusM: number;
  camera: MapCamera;
  /** Whether the user has changed the center or the radius. */
  hasChanges: boolean;
  setCenter(center: Coordinates): void;
  setRadius(radiusM: number): void;
  /** Sets the center and moves the map to it. */
  focusCenter(center: Coordinates): void;
  /** Zooms the map so that a zone of `radiusM` fits. */
  fitCamera(radiusM: number): void;
}

function createCamera({ lat, lng }: Coordinates, radiusM: number): MapCamera {
  return { center: { lat, lng }, spanM: radiusM * SPAN_PER_RADIUS };
}

/** Returns a view of somewhere the user has been, for a zone that has no center yet. */
function createOverviewCamera({ sessions, zones }: RuntimeState): MapCamera {
  const lastLocated = sessions.findLast(({ lat }) => lat !== null);
  const center = (lastLocated && getSessionCoordinates(lastLocated)) ?? zones.at(-1) ?? BEIJING;
  return { center, spanM: OVERVIEW_SPAN_M };
}

/** The center and radius of the zone being edited. A new zone starts at the current position. */
export function useZoneGeometry(zone: Zone | undefined): ZoneGeometry {
  const runtime = useRuntime();
  const [initialCenter, setInitialCenter] = useState<Coordinates | null>(zone ?? null);
  const [editedCenter, setEditedCenter] = useState<Coordinates | null>(null);
  const [editedRadiusM, setEditedRadiusM] = useState<number | null>(null);
  const [camera, setCamera] = useState(() =>
    zone ? createCamera(zone, zone.radiusM) : createOverviewCamera(runtime.store.getState()),
  );
  const center = editedCenter ?? initialCenter;
  const radiusM = editedRadiusM ?? zone?.radiusM ?? INITIAL_RADIUS_M;
  const isNew = zone === undefined;

  const applyFirstFix = useEffectEvent((fix: Coordinates | null) => {
    if (fix === null || center !== null) return;
    setInitialCenter(fix);
    setCamera(createCamera(fix, radiusM));
  });
  useEffect(() => {
    if (isNew) void acquireFix(runtime).then((fix) => applyFirstFix(fix));
  }, [isNew, runtime]);

  return {
    center,
    radiusM,
    camera,
    hasChanges: editedCenter !== null || editedRadiusM !== null,
    setCenter: setEditedCenter,
    setRadius: setEditedRadiusM,
    focusCenter(point) {
      setEditedCenter(point);
      setCamera(createCamera(point, radiusM));
    },
    fitCamera(fittedRadiusM) {
      if (center) setCamera(createCamera(center, fittedRadiusM));
    },
  };
}
