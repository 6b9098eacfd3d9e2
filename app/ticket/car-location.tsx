import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CarMap } from '@/components/car-map';
import { MapPlaceholder } from '@/components/parking-map';
import { ErrorMessage } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RADII } from '@/constants/theme';
import { useCommand } from '@/hooks/use-command';
import { useRuntime, useRuntimeState } from '@/hooks/use-runtime';
import { getSessionCoordinates } from '@/lib/domain/session';
import type { ActiveSession } from '@/lib/domain/types';
import { openSystemSettings } from '@/lib/runtime/permissions';
import { setCarLocation } from '@/lib/runtime/session-location';

/** The map with the car's pin, or the way to set one. */
export function CarLocation({ session }: { session: ActiveSession }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { isPending, errorMessage, trackCommand } = useCommand();
  const isLocating = useRuntimeState((state) => state.locatingSessionId === session.id);
  const isDenied = useRuntimeState((state) => state.locationPermission === 'denied');
  const point = getSessionCoordinates(session);

  if (point) return <CarMap {...point} style={styles.area} />;
  if (isDenied) {
    return (
      <MapPlaceholder icon="location-outline" title={t('idle.locationOff')} style={styles.area}>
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

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 64, borderRadius: RADII.button },
});
