import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime, useRuntimeState } from '@/hooks/use-runtime';
import { changePermission } from '@/lib/runtime/permissions';

import { Banner } from './ui/banner';

/** Says that reminders cannot be delivered, and leads to the permission. */
export function NotificationBanner(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isDenied = useRuntimeState((state) => state.notificationPermission === 'denied');
  return (
    <Banner
      icon="notifications-off"
      title={t('ticket.remindersOff')}
      message={t('ticket.remindersOffHint')}
      action={{
        label: t(isDenied ? 'common.openSettings' : 'ticket.allowNotifications'),
        onPress: () => changePermission(runtime, 'notification'),
      }}
    />
  );
}
