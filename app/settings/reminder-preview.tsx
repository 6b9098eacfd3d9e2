import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useActiveSession, useRuntimeState } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';
import { createDefaultRule } from '@/lib/domain/defaults';
import { planReminders } from '@/lib/domain/reminders';
import { createActiveSession } from '@/lib/domain/session';
import type { Session } from '@/lib/domain/types';
import { formatReminder } from '@/lib/runtime/format-reminder';

import { AppMark } from './app-mark';

/** Longer than every lead, so that the example has a free-period reminder. */
const EXAMPLE_FREE_MINUTES = 30;

function createExampleSession(nowMs: number, zoneName: string): Session {
  const rule = { ...createDefaultRule(nowMs), freeMinutes: EXAMPLE_FREE_MINUTES };
  const session = createActiveSession({
    id: 'example',
    createdAtMs: nowMs,
    startMs: nowMs,
    source: 'app',
    position: null,
    match: { rule, zone: null },
    isRuleUserSelected: false,
  });
  return { ...session, zoneName };
}

/** The text of the active session's next reminder, or of an example when it has none. */
export function ReminderPreview(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const nowMs = useCurrentTime();
  const settings = useRuntimeState((state) => state.settings);
  const activeSession = useActiveSession();

  function formatNextReminder(session: Session | null): { title: string; body: string } | null {
    const [reminder] = session ? planReminders(session, settings, nowMs) : [];
    return session && reminder ? formatReminder(t, session, reminder) : null;
  }
  const text =
    formatNextReminder(activeSession) ??
    formatNextReminder(createExampleSession(nowMs, t('reminders.previewLocation')));

  return (
    <View style={[styles.frame, { backgroundColor: colors.tintedSurface }]}>
      {text ? (
        <Card>
          <Row accessible gap={SPACING.gap} align="flex-start">
            <AppMark />
            <Column gap={0} style={layoutStyles.fill}>
              <Text variant="strong">{text.title}</Text>
              <Text>{text.body}</Text>
            </Column>
          </Row>
        </Card>
      ) : (
        <Text variant="secondary" color="secondaryText" align="center">
          {t('reminders.previewOff')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADII.card + 4, padding: SPACING.gap } });
