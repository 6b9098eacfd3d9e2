import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorMessage } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useCommand } from '@/hooks/use-command';
import { useSessionTime } from '@/hooks/use-current-time';
import { useRuntime, useRuntimeState } from '@/hooks/use-runtime';
import { formatCoordinates } from '@/lib/domain/coordinates';
import { getSessionCoordinates } from '@/lib/domain/session';
import type { ActiveSession } from '@/lib/domain/types';
import { getRuleName } from '@/lib/runtime/format-rule';
import { formatRelativeTime } from '@/lib/runtime/format-time';
import { openDirections } from '@/lib/runtime/link-commands';

import { CarLocation } from './car-location';
import { ExamplePricesNotice } from './example-prices-notice';
import { Perforation } from './perforation';
import { ChangeRuleSheet, NoteSheet, StartTimeSheet } from './session-sheets';

const SHEETS = { note: NoteSheet, rule: ChangeRuleSheet, start: StartTimeSheet };

function SessionFacts({ session }: { session: ActiveSession }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useSessionTime(session.startAt);
  const isFindingAddress = useRuntimeState(({ geocodingSessionId, locatingSessionId }) =>
    [geocodingSessionId, locatingSessionId].includes(session.id),
  );
  const point = getSessionCoordinates(session);
  const time = formatRelativeTime(t, Date.parse(session.startAt), nowMs);
  return (
    <Column gap={1}>
      <Text variant="strong" numberOfLines={2}>
        {session.address ??
          t(isFindingAddress ? 'ticket.findingAddress' : 'common.addressUnavailable')}
      </Text>
      {point && (
        <Text variant="secondary" color="secondaryText" selectable>
          {formatCoordinates(point)}
        </Text>
      )}
      <Text variant="secondary" color="secondaryText">
        {`${t('ticket.started', { time })} · ${getRuleName(t, session.ruleSnapshot)}`}
      </Text>
    </Column>
  );
}

/** The lower part of the ticket: where the car is, and the actions on the session. */
export function TicketStub({ session }: { session: ActiveSession }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { errorMessage, trackCommand } = useCommand();
  const [openSheetName, setOpenSheetName] = useState<keyof typeof SHEETS | null>(null);
  const hasExamplePrices = useRuntimeState(({ rules }) =>
    rules.some(({ id, updatedAt }) => id === session.ruleId && updatedAt === null),
  );
  const OpenSheet = openSheetName && SHEETS[openSheetName];
  const point = getSessionCoordinates(session);

  return (
    <>
      <Perforation />
      <Card style={styles.card}>
        <CarLocation session={session}>
          <SessionFacts session={session} />
        </CarLocation>
        <Column gap={2} style={styles.actions}>
          <Row gap={6}>
            <Button
              shape="chip"
              tone="tinted"
              icon="create-outline"
              label={session.note || t('ticket.addNote')}
              aria-label={
                session.note ? t('ticket.editNote', { note: session.note }) : t('ticket.addNote')
              }
              onPress={() => setOpenSheetName('note')}
            />
            <Button
              shape="chip"
              tone="tinted"
              label={t('ticket.changeRule')}
              style={styles.fixedChip}
              onPress={() => setOpenSheetName('rule')}
            />
          </Row>
          <Row align="stretch">
            <Button
              icon="walk"
              label={t('ticket.walkToCar')}
              disabled={!point}
              style={layoutStyles.fill}
              onPress={() => point && trackCommand(openDirections(runtime, point))}
            />
            <Button
              tone="tinted"
              icon="time-outline"
              label={t('ticket.editStart')}
              style={layoutStyles.fill}
              onPress={() => setOpenSheetName('start')}
            />
          </Row>
        </Column>
        <ErrorMessage message={errorMessage} />
        {hasExamplePrices && <ExamplePricesNotice ruleId={session.ruleSnapshot.id} />}
      </Card>
      {OpenSheet && <OpenSheet session={session} onClose={() => setOpenSheetName(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: 10,
    padding: SPACING.card,
    paddingTop: SPACING.gutter,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  actions: { marginTop: -SPACING.small },
  fixedChip: { flexShrink: 0 },
});
