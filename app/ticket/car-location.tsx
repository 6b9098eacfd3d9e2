import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CarMap } from '@/components/car-map';
import { MapPlaceholder } from '@/components/parking-map';
import { ErrorMessage } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { RADII, SHORT_WINDOW_HEIGHT, SPACING } from '@/constants/theme';
import { useCommand } from '@/hooks/use-command';
import { useRuntime, useRuntimeState } from '@/hooks/use-runtime';
import { getSessionCoordinates } from '@/lib/domain/session';
import type { ActiveSession } from '@/lib/domain/types';
import { isPermissionMissing, openSystemSettings } from '@/lib/runtime/permissions';
import { setCarLocation } from '@/lib/runtime/session-location';

/** Why the session has no pin, and the way to set one. */
function MissingLocation({ session }: { session: ActiveSession }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { isPending, errorMessage, trackCommand } = useCommand();
  const isLocating = useRuntimeState((state) => state.locatingSessionId === session.id);
  const permission = useRuntimeState((state) => state.locationPermission);

  if (isPermissionMissing(permission)) {
    const title = t(permission === 'denied' ? 'idle.locationOff' : 'idle.approximate');
    return (
      <MapPlaceholder icon="location-outline" title={title} style={styles.area}>
        <Button
          shape="chip"
          label={t('common.openSettings')}
          onPress={() => openSystemSettings(runtime)}
        />
      </MapPlaceholder>
    );
  }
  if (isLocating) {
    return <MapPlaceholder icon="locate" title={t('idle.locating')} style={styles.area} />;
  }
  return (
    <>
      <MapPlaceholder icon="location-outline" title={t('common.noLocation')} style={styles.area}>
        <Button
          shape="chip"
          icon="locate"
          label={t('ticket.setLocation')}
          isBusy={isPending}
          onPress={() => trackCommand(setCarLocation(runtime, session.id))}
        />
      </MapPlaceholder>
      <ErrorMessage message={errorMessage} />
    </>
  );
}

/** The map with the car's pin above `children`, or beside them when the window is short. */
export function CarLocation({
  session,
  children,
}: {
  session: ActiveSession;
  children: ReactNode;
}): ReactElement {
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const hasMapView = useRuntime().services.MapView !== null;
  const point = getSessionCoordinates(session);

  if (point && isWindowShort) {
    return (
      <Row gap={SPACING.gap} align="stretch" style={styles.compactRow}>
        {hasMapView && <CarMap {...point} style={styles.thumbnail} />}
        <View style={styles.compactFacts}>{children}</View>
      </Row>
    );
  }
  return (
    <>
      {point ? <CarMap {...point} style={styles.area} /> : <MissingLocation session={session} />}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  compactRow: { flexGrow: 1 },
  compactFacts: { flex: 1, justifyContent: 'center' },
  thumbnail: { width: 76, minHeight: 60, borderRadius: RADII.button },
  area: { flexGrow: 1, minHeight: 64, borderRadius: RADII.button },
});
