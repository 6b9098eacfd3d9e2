import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HintRow } from '@/components/ui/hint-row';
import { useRuntime } from '@/hooks/use-runtime';
import { formatCoordinates } from '@/lib/domain/coordinates';
import type { Coordinates } from '@/lib/domain/types';
import { lookUpAddress } from '@/lib/runtime/positioning';

/** The center as an address and coordinates, so that the editor works without map tiles. */
export function ZoneCenterText({ center }: { center: Coordinates | null }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [lookup, setLookup] = useState<{ point: Coordinates; address: string | null } | null>(null);

  useEffect(() => {
    if (!center) return;
    let isCurrent = true;
    void lookUpAddress(runtime, center).then((address) => {
      if (isCurrent) setLookup({ point: center, address });
    });
    return () => {
      isCurrent = false;
    };
  }, [center, runtime]);

  const address =
    lookup?.point === center
      ? (lookup.address ?? t('common.addressUnavailable'))
      : t('ticket.findingAddress');
  const hint = t(runtime.services.MapView ? 'zoneEditor.placeHint' : 'zoneEditor.noCenter');
  return (
    <HintRow
      icon="location-outline"
      text={center ? `${address}\n${formatCoordinates(center)}` : hint}
    />
  );
}
