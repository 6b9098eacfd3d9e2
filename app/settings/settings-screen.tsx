import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StorageNotice } from '@/components/storage-notice';
import { ListCard } from '@/components/ui/card';
import { ListItem } from '@/components/ui/list-item';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { useRuntime, useRuntimeState } from '@/hooks/use-runtime';
import {
  changePermission,
  isPermissionMissing,
  type PermissionName,
} from '@/lib/runtime/permissions';

function PermissionItem({ name }: { name: PermissionName }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const permission = useRuntimeState((state) => state[`${name}Permission`]);
  return (
    <ListItem
      tile={name === 'location' ? 'navigate-outline' : 'chatbox-ellipses-outline'}
      title={t(name === 'location' ? 'settings.location' : 'settings.notifications')}
      subtitle={t(`settings.permissionStates.${permission}`)}
      subtitleColor={isPermissionMissing(permission) ? 'warning' : 'secondaryText'}
      onPress={() => changePermission(runtime, name)}
    />
  );
}

function RemindersItem(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { freeReminder, chargeReminder, leadMinutes } = useRuntimeState((state) => state.settings);
  const isDenied = useRuntimeState((state) => state.notificationPermission === 'denied');
  const summary =
    freeReminder || chargeReminder
      ? t('reminders.summary', { minutes: leadMinutes })
      : t('reminders.off');
  return (
    <ListItem
      tile="notifications-outline"
      title={t('reminders.title')}
      subtitle={isDenied ? t('common.permissionNeeded') : summary}
      subtitleColor={isDenied ? 'warning' : 'secondaryText'}
      onPress={() => navigation.navigate('reminders')}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { automation, system } = useRuntime().services;
  return (
    <Screen title={t('tabs.settings')}>
      <ScreenScroll isAboveTabBar>
        <StorageNotice />
        <ListCard>
          <RemindersItem />
          {automation && (
            <ListItem
              tile="flash-outline"
              title={t('automation.title')}
              subtitle={t('settings.automationSummary')}
              onPress={() => navigation.navigate('automation')}
            />
          )}
        </ListCard>
        <SectionLabel title={t('settings.permissions')} />
        <ListCard>
          <PermissionItem name="location" />
          <PermissionItem name="notification" />
        </ListCard>
        <SectionLabel title={t('appName')} />
        <ListCard>
          <ListItem
            tile="shield-checkmark-outline"
            title={t('settings.about')}
            subtitle={t('settings.aboutSummary')}
            onPress={() => navigation.navigate('about')}
          />
        </ListCard>
        <Text variant="secondary" color="secondaryText" align="center">
          {t('settings.version', { version: system.appVersion })}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
