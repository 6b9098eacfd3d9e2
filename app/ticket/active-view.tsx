import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StorageNotice } from '@/components/storage-notice';
import { ErrorMessage } from '@/components/ui/banner';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useCommand } from '@/hooks/use-command';
import { useRuntime } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';
import type { ActiveSession } from '@/lib/domain/types';
import { endSession } from '@/lib/runtime/session-commands';
import { setSessionMuted } from '@/lib/runtime/session-edits';
import type { CommandResult } from '@/lib/runtime/state-change';

import { ReminderPill } from './reminder-pill';
import { SwipeBar } from './swipe-bar';
import { TicketBanners } from './ticket-banners';
import { TicketHead } from './ticket-head';
import { TicketStub } from './ticket-stub';

interface ActiveViewProps {
  session: ActiveSession;
  /** Called when the user ends the session with the swipe bar. */
  onEnded(sessionId: string): void;
}

export function ActiveView({ session, onEnded }: ActiveViewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runtime = useRuntime();
  const { errorMessage, trackCommand } = useCommand();

  async function endParking(): Promise<CommandResult> {
    const result = await endSession(runtime);
    if (result.isSuccess) onEnded(result.value.id);
    return result;
  }

  const reminderPill = (
    <ReminderPill
      session={session}
      onPress={() => trackCommand(setSessionMuted(runtime, session.id, !session.isMuted))}
    />
  );
  return (
    <Screen title={t('ticket.title')} action={reminderPill}>
      <ScreenScroll isAboveTabBar>
        <StorageNotice />
        <ErrorMessage message={errorMessage} />
        <TicketBanners session={session} />
        <View style={styles.ticket}>
          <TicketHead session={session} />
          <TicketStub session={session} />
        </View>
        <Text variant="secondary" color="secondaryText" align="center">
          {t('common.estimateNotice')}
        </Text>
      </ScreenScroll>
      <SwipeBar
        testID="end-bar"
        label={t('ticket.slideToEnd')}
        accessibilityHint={t('ticket.slideHint')}
        successMessage={t('summary.title')}
        icon="stop"
        gradient={[colors.endBar, colors.endBar]}
        fillColor={colors.endBarFill}
        onComplete={endParking}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ ticket: { flexGrow: 1, marginBottom: -SPACING.tight } });
