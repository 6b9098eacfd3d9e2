import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CarMap } from '@/components/car-map';
import { EndTimeButton } from '@/components/end-time-button';
import { FeeBreakdown } from '@/components/fee-breakdown';
import { FeeHero } from '@/components/fee-hero';
import { MapPlaceholder } from '@/components/parking-map';
import { renderRuleDetailRows } from '@/components/rule-detail-rows';
import { ErrorMessage } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Column } from '@/components/ui/layout';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { RADII } from '@/constants/theme';
import { useCommand } from '@/hooks/use-command';
import { useMountTime } from '@/hooks/use-current-time';
import { useEndedSession, useRuntime } from '@/hooks/use-runtime';
import { formatCoordinates } from '@/lib/domain/coordinates';
import { getSessionCoordinates } from '@/lib/domain/session';
import type { EndedSession } from '@/lib/domain/types';
import { getLocationName } from '@/lib/runtime/format-rule';
import { formatDateTime } from '@/lib/runtime/format-time';
import { openDirections } from '@/lib/runtime/link-commands';

import type { RootScreenProps } from '../navigation/routes';
import { DeleteSessionSheet } from './delete-session-sheet';
import { SOURCE_ICONS } from './source-icons';

function SessionFacts({ session }: { session: EndedSession }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useMountTime();
  return (
    <ListCard>
      <DetailRow
        icon="enter-outline"
        label={t('history.start')}
        value={formatDateTime(t, Date.parse(session.startAt), nowMs)}
      />
      <DetailRow
        icon="exit-outline"
        label={t('history.end')}
        value={formatDateTime(t, Date.parse(session.endAt), nowMs)}
        action={<EndTimeButton session={session} />}
      />
      {renderRuleDetailRows(t, session)}
      {session.note !== '' && (
        <DetailRow icon="create-outline" label={t('history.note')} value={session.note} />
      )}
      <DetailRow
        icon={SOURCE_ICONS[session.source]}
        label={t('history.source')}
        value={t(`history.sources.${session.source}`)}
      />
    </ListCard>
  );
}

function LocationCard({ session }: { session: EndedSession }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { errorMessage, trackCommand } = useCommand();
  const point = getSessionCoordinates(session);
  return (
    <Card>
      {point ? (
        <>
          <CarMap {...point} style={styles.map} />
          <Column gap={1}>
            <Text variant="strong">{session.address ?? t('common.addressUnavailable')}</Text>
            <Text variant="secondary" color="secondaryText" selectable>
              {formatCoordinates(point)}
            </Text>
          </Column>
        </>
      ) : (
        <MapPlaceholder
          icon="location-outline"
          title={t('common.noLocation')}
          message={t('common.addressUnavailable')}
          style={styles.map}
        />
      )}
      <Button
        icon="walk"
        label={t('history.walkThere')}
        disabled={!point}
        onPress={() => point && trackCommand(openDirections(runtime, point))}
      />
      <ErrorMessage message={errorMessage} />
    </Card>
  );
}

export function SessionDetailScreen({
  route,
  navigation,
}: RootScreenProps<'sessionDetail'>): ReactElement {
  const { t } = useTranslation();
  const session = useEndedSession(route.params.sessionId);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  useEffect(() => {
    if (!session) navigation.goBack();
  }, [session, navigation]);

  return (
    <Screen title={t('history.detailTitle')} onBack={navigation.goBack}>
      {session && (
        <ScreenScroll>
          <FeeHero session={session} title={getLocationName(t, session)} style={styles.hero} />
          <SessionFacts session={session} />
          <SectionLabel title={t('history.breakdown')} />
          <Card>
            <FeeBreakdown session={session} />
          </Card>
          <SectionLabel title={t('history.where')} />
          <LocationCard session={session} />
          <Button
            tone="dangerOutline"
            icon="trash-outline"
            label={t('history.deleteRecord')}
            onPress={() => setIsConfirmingDelete(true)}
          />
          {isConfirmingDelete && (
            <DeleteSessionSheet session={session} onClose={() => setIsConfirmingDelete(false)} />
          )}
        </ScreenScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: RADII.sheet },
  map: { minHeight: 140, borderRadius: RADII.input },
});
