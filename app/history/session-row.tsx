import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListItem } from '@/components/ui/list-item';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { formatYuan } from '@/lib/domain/money';
import { getDurationMs } from '@/lib/domain/session';
import type { EndedSession } from '@/lib/domain/types';
import { getLocationName } from '@/lib/runtime/format-rule';
import { formatDateTime, formatDuration } from '@/lib/runtime/format-time';

import { SOURCE_ICONS } from './source-icons';

interface SessionRowProps {
  session: EndedSession;
  todayMs: number;
  onDelete(session: EndedSession): void;
}

export function SessionRow({ session, todayMs, onDelete }: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The release that ends a swipe can also count as a press, which must not open the record.
  const isSwipedRef = useRef(false);

  const title = getLocationName(t, session);
  const startText = formatDateTime(t, Date.parse(session.startAt), todayMs);
  const subtitle = `${startText} · ${formatDuration(t, getDurationMs(session))}`;
  const fee = formatYuan(session.feeYuan);

  function renderDeleteButton(): ReactElement {
    return (
      <Touchable
        // Screen readers use the row's delete action instead.
        aria-hidden
        aria-label={t('common.delete')}
        style={[styles.deleteButton, { backgroundColor: colors.error }]}
        onPress={() => {
          swipeableRef.current?.close();
          onDelete(session);
        }}
      >
        <Icon name="trash" color="onError" />
        <Text variant="label" color="onError">
          {t('common.delete')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={styles.container}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
    >
      <ListCard>
        <ListItem
          tile={SOURCE_ICONS[session.source]}
          title={title}
          subtitle={subtitle}
          aria-label={`${title}, ${subtitle}, ${fee}`}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={() => onDelete(session)}
          onPress={() => {
            if (isSwipedRef.current) return;
            navigation.navigate('sessionDetail', { sessionId: session.id });
          }}
          trailing={
            <Text variant="figure" color={session.feeYuan === 0 ? 'primary' : 'text'} isTabular>
              {fee}
            </Text>
          }
        />
      </ListCard>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  deleteButton: {
    width: 80,
    marginLeft: SPACING.small,
    alignItems: 'center',
    borderRadius: RADII.card,
  },
});
