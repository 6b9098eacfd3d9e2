import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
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
    <Row gap={6} align="flex-start">
      <Icon name="location-outline" size={17} color="secondaryText" />
      <Text variant="secondary" color="secondaryText" style={layoutStyles.fill}>
        {center ? `${address}\n${formatCoordinates(center)}` : hint}
      </Text>
    </Row>
  );
}
