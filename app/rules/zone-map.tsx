import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CarPin, createZoneCircle, ParkingMap } from '@/components/parking-map';
import { layoutStyles } from '@/components/ui/layout';
import { FIXED_COLORS, MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { calculateDistanceM, offsetCoordinates } from '@/lib/domain/coordinates';
import { clampZoneRadius, listNearestZones } from '@/lib/domain/rule-matching';
import type { Coordinates, Zone } from '@/lib/domain/types';
import type { MapMarker } from '@/lib/services/map-view';

import type { ZoneGeometry } from './use-zone-geometry';

/** Each circle is a native overlay, so only the zones that can matter are drawn. */
const MAX_OTHER_ZONE_COUNT = 40;

function RadiusHandle(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[layoutStyles.center, styles.handleTarget]}>
      <View style={[styles.handle, { borderColor: colors.primary }]} />
    </View>
  );
}

interface ZoneMapProps {
  geometry: ZoneGeometry;
  otherZones: Zone[];
}

export function ZoneMap({ geometry, otherZones }: ZoneMapProps): ReactElement {
  const { center, radiusM, camera } = geometry;
  const { t } = useTranslation();
  const theme = useTheme();
  // A drag moves only the circle, because moving a marker's coordinate would interrupt its drag.
  const [draggedCircle, setDraggedCircle] = useState<(Coordinates & { radiusM: number }) | null>(
    null,
  );
  // Remounts the handle after a drag, which returns it to the circle even if the radius is the same.
  const [dragCount, setDragCount] = useState(0);

  function listMarkers(zoneCenter: Coordinates): MapMarker[] {
    const measureRadius = (point: Coordinates): number =>
      clampZoneRadius(calculateDistanceM(zoneCenter, point));
    return [
      {
        id: 'center',
        position: zoneCenter,
        view: <CarPin />,
        onDrag: (point) => setDraggedCircle({ ...point, radiusM }),
        onDragEnd(point) {
          setDraggedCircle(null);
          geometry.setCenter(point);
        },
      },
      {
        id: `radius-${dragCount}`,
        position: offsetCoordinates(zoneCenter, radiusM, 0),
        view: <RadiusHandle />,
        onDrag: (point) => setDraggedCircle({ ...zoneCenter, radiusM: measureRadius(point) }),
        onDragEnd(point) {
          setDraggedCircle(null);
          setDragCount(dragCount + 1);
          geometry.setRadius(measureRadius(point));
        },
      },
    ];
  }

  const circle = draggedCircle ?? (center && { ...center, radiusM });
  const nearbyZones = listNearestZones(otherZones, center ?? camera.center, MAX_OTHER_ZONE_COUNT);
  return (
    <ParkingMap
      camera={camera}
      circles={[
        ...nearbyZones.map((zone) => createZoneCircle(theme, zone, true)),
        ...(circle ? [createZoneCircle(theme, { ...circle, id: 'edited' })] : []),
      ]}
      markers={center ? listMarkers(center) : []}
      unavailableMessage={t('zoneEditor.noMapHint')}
      style={StyleSheet.absoluteFill}
      onPress={(point) => {
        if (Keyboard.isVisible()) Keyboard.dismiss();
        else geometry.setCenter(point);
      }}
    />
  );
}

const styles = StyleSheet.create({
  handleTarget: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  handle: {
    width: 24,
    height: 24,
    borderRadius: RADII.pill,
    borderWidth: 3,
    backgroundColor: FIXED_COLORS.knob,
  },
});
