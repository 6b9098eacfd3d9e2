import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { StorageNotice } from '@/components/storage-notice';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { SPACING } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useRuntimeState } from '@/hooks/use-runtime';
import { getBeijingDayStartMs } from '@/lib/domain/beijing-time';
import { groupSessionsByDay, type HistoryDay } from '@/lib/domain/history';
import { formatYuan } from '@/lib/domain/money';
import { getActiveSession, isSessionEnded } from '@/lib/domain/session';
import { HOUR_MS } from '@/lib/domain/time';
import type { EndedSession } from '@/lib/domain/types';
import { formatRelativeDate } from '@/lib/runtime/format-time';

import { DeleteSessionSheet } from './delete-session-sheet';
import { MonthCard } from './month-card';
import { SessionRow } from './session-row';

type HistoryItem = HistoryDay | EndedSession;

function getItemKey(item: HistoryItem): string {
  return 'id' in item ? item.id : String(item.dayStartMs);
}

function EmptyHistory(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isParking = useRuntimeState((state) => getActiveSession(state.sessions) !== null);
  const isUnreadable = useRuntimeState((state) =>
    state.storageLock?.collectionNames.includes('sessions'),
  );
  if (isUnreadable) {
    return <EmptyState title={t('history.unavailable')} message={t('history.unavailableHint')} />;
  }
  return (
    <EmptyState title={t('history.empty')} message={t('history.emptyHint')}>
      <Button
        shape="pill"
        label={t(isParking ? 'history.viewTicket' : 'history.startParking')}
        onPress={() => navigation.navigate('tabs', { screen: 'ticket' })}
      />
    </EmptyState>
  );
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const todayMs = getBeijingDayStartMs(useCurrentTime(HOUR_MS));
  // The shallow comparison keeps a change to the active session from regrouping the history.
  const sessions = useRuntimeState(useShallow((state) => state.sessions.filter(isSessionEnded)));
  const days = useMemo(() => groupSessionsByDay(sessions), [sessions]);
  const items = useMemo(() => days.flatMap((day): HistoryItem[] => [day, ...day.sessions]), [days]);
  const [sessionToDelete, setSessionToDelete] = useState<EndedSession | null>(null);

  return (
    <Screen title={t('tabs.history')}>
      <FlatList
        data={items}
        keyExtractor={getItemKey}
        initialNumToRender={12}
        windowSize={7}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column>
            <StorageNotice />
            {days.length > 0 && <MonthCard days={days} todayMs={todayMs} />}
          </Column>
        }
        ListEmptyComponent={EmptyHistory}
        renderItem={({ item }) => (
          <Column style={styles.item}>
            {'id' in item ? (
              <SessionRow session={item} todayMs={todayMs} onDelete={setSessionToDelete} />
            ) : (
              <SectionLabel
                title={formatRelativeDate(t, item.dayStartMs, todayMs)}
                value={formatYuan(item.totalYuan)}
              />
            )}
          </Column>
        )}
      />
      {sessionToDelete && (
        <DeleteSessionSheet session={sessionToDelete} onClose={() => setSessionToDelete(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
  item: { paddingTop: SPACING.gap },
});
