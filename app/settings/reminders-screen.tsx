import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationBanner } from '@/components/notification-banner';
import { ErrorMessage } from '@/components/ui/banner';
import { ListCard } from '@/components/ui/card';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchItem } from '@/components/ui/switch-item';
import { useCommand } from '@/hooks/use-command';
import { useRuntime, useRuntimeState } from '@/hooks/use-runtime';
import { LEAD_MINUTES_OPTIONS } from '@/lib/domain/types';
import { updateSettings } from '@/lib/runtime/settings-commands';

import type { RootScreenProps } from '../navigation/routes';
import { ReminderPreview } from './reminder-preview';
import { UpcomingReminders } from './upcoming-reminders';

const TOGGLES = [
  { field: 'freeReminder', icon: 'leaf', textKey: 'reminders.free' },
  { field: 'chargeReminder', icon: 'wallet', textKey: 'reminders.charge' },
] as const;

export function RemindersScreen({ navigation }: RootScreenProps<'reminders'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const settings = useRuntimeState((state) => state.settings);
  const permission = useRuntimeState((state) => state.notificationPermission);
  const { errorMessage, trackCommand } = useCommand();
  const isDenied = permission === 'denied';

  return (
    <Screen title={t('reminders.title')} onBack={navigation.goBack}>
      <ScreenScroll>
        {permission !== 'granted' && <NotificationBanner />}
        <ErrorMessage message={errorMessage} />
        <ListCard>
          {TOGGLES.map(({ field, icon, textKey }) => (
            <SwitchItem
              key={field}
              tile={icon}
              title={t(textKey)}
              subtitle={t(isDenied ? 'common.permissionNeeded' : `${textKey}Hint`)}
              subtitleColor={isDenied ? 'warning' : 'secondaryText'}
              isOn={settings[field]}
              onChange={(isOn) => trackCommand(updateSettings(runtime, { [field]: isOn }))}
            />
          ))}
        </ListCard>
        <SectionLabel title={t('reminders.lead')} />
        <SegmentedControl
          fill="surface"
          options={LEAD_MINUTES_OPTIONS.map((minutes) => ({
            value: minutes,
            label: t('duration.minutes', { minutes }),
          }))}
          value={settings.leadMinutes}
          onChange={(leadMinutes) => trackCommand(updateSettings(runtime, { leadMinutes }))}
        />
        <SectionLabel title={t('reminders.preview')} />
        <ReminderPreview />
        <SectionLabel title={t('reminders.upcoming')} />
        <UpcomingReminders />
      </ScreenScroll>
    </Screen>
  );
}
