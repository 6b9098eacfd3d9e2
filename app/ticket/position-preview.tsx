import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CarPin, createZoneCircle, MapPlaceholder, ParkingMap } from '@/components/parking-map';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { layoutStyles } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';
import { useRuntime, useRuntimeState } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';
import { formatCoordinates } from '@/lib/domain/coordinates';
import type { Coordinates, Zone } from '@/lib/domain/types';
import { isPermissionMissing, requestPermission } from '@/lib/runtime/permissions';

import type { WatchedPosition } from './use-watched-position';

const SPAN_WITHOUT_ZONE_M = 500;
const SPAN_PER_ZONE_RADIUS = 3.1;

function PositionMap({ point, zone }: { point: Coordinates; zone: Zone | null }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { lat, lng } = zone ?? point;
  const spanM = zone ? zone.radiusM * SPAN_PER_ZONE_RADIUS : SPAN_WITHOUT_ZONE_M;
  const camera = useMemo(() => ({ center: { lat, lng }, spanM }), [lat, lng, spanM]);
  return (
    <View style={styles.area}>
      <ParkingMap
        camera={camera}
        circles={zone ? [createZoneCircle(theme, zone)] : []}
        markers={[{ id: 'car', position: point, view: <CarPin /> }]}
        unavailableMessage={formatCoordinates(point)}
        style={layoutStyles.fill}
      />
      <View style={styles.badge}>
        <Badge
          icon="navigate"
          fill="surface"
          label={zone ? t('idle.inZone', { zone: zone.name }) : t('idle.outsideZones')}
        />
      </View>
    </View>
  );
}

/** The map at the watched position, or the reason why there is none. */
export function PositionPreview({
  position,
  zone,
}: {
  position: WatchedPosition;
  zone: Zone | null;
}): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const permission = useRuntimeState((state) => state.locationPermission);

  if (position.fix) return <PositionMap point={position.fix} zone={zone} />;
  if (permission === 'undetermined') {
    return (
      <MapPlaceholder
        icon="navigate"
        title={t('idle.askLocation')}
        message={t('idle.askLocationHint')}
        style={styles.placeholder}
      >
        <Button
          shape="pill"
          label={t('idle.allowLocation')}
          onPress={() => requestPermission(runtime, 'location')}
        />
      </MapPlaceholder>
    );
  }
  if (isPermissionMissing(permission)) {
    return <MapPlaceholder icon="map-outline" title={t('idle.noPin')} style={styles.placeholder} />;
  }
  const textKey = position.hasTimedOut ? 'idle.noFix' : 'idle.locating';
  return (
    <MapPlaceholder
      icon={position.hasTimedOut ? 'cloud-offline-outline' : 'locate'}
      title={t(textKey)}
      message={t(`${textKey}Hint`)}
      style={styles.placeholder}
    />
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 130 },
  placeholder: { flexGrow: 1 },
  badge: {
    position: 'absolute',
    top: SPACING.gap,
    left: SPACING.gap,
    right: SPACING.gap,
    alignItems: 'flex-start',
  },
});
