import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorMessage } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { SwitchItem } from '@/components/ui/switch-item';
import { useCommand } from '@/hooks/use-command';
import { useRuntime, useRuntimeState } from '@/hooks/use-runtime';
import { openShortcutsApp } from '@/lib/runtime/link-commands';
import {
  isPermissionMissing,
  openSystemSettings,
  requestAlwaysLocation,
} from '@/lib/runtime/permissions';
import { updateSettings } from '@/lib/runtime/settings-commands';

import type { RootScreenProps } from '../navigation/routes';
import { SetupGuide } from './setup-guide';
import { TrustedDevices } from './trusted-devices';

function AlwaysLocationOffer(): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const permission = useRuntimeState((state) => state.locationPermission);
  // iOS shows the dialog once, and does not say whether it has.
  const [hasRequested, setHasRequested] = useState(false);
  if (permission === 'always') return null;

  async function requestAlways(): Promise<void> {
    await requestAlwaysLocation(runtime);
    setHasRequested(true);
  }
  const action =
    hasRequested || isPermissionMissing(permission)
      ? { label: t('common.openSettings'), onPress: () => openSystemSettings(runtime) }
      : { label: t('automation.allowAlways'), onPress: requestAlways };
  return (
    <Banner
      tone="tip"
      icon="navigate"
      title={t('automation.alwaysTitle')}
      message={t('automation.alwaysHint')}
      action={action}
    />
  );
}

export function AutomationScreen({ navigation }: RootScreenProps<'automation'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isLiveActivityOn = useRuntimeState((state) => state.settings.liveActivity);
  const settingsCommand = useCommand();
  const shortcutsCommand = useCommand();
  return (
    <Screen title={t('automation.title')} onBack={navigation.goBack}>
      <ScreenScroll>
        <ErrorMessage message={settingsCommand.errorMessage} />
        <ListCard>
          <SwitchItem
            tile="lock-closed"
            title={t('automation.liveStatus')}
            subtitle={t('automation.liveStatusHint')}
            isOn={isLiveActivityOn}
            onChange={(liveActivity) =>
              settingsCommand.trackCommand(updateSettings(runtime, { liveActivity }))
            }
          />
        </ListCard>
        <AlwaysLocationOffer />
        <SectionLabel title={t('automation.devices')} />
        <TrustedDevices />
        <SectionLabel title={t('automation.guide')} />
        <SetupGuide />
        <Banner
          tone="tip"
          icon="home"
          title={t('automation.homeTip')}
          message={t('automation.homeTipHint')}
        />
        <ErrorMessage message={shortcutsCommand.errorMessage} />
        <Button
          icon="open-outline"
          label={t('automation.openShortcuts')}
          onPress={() => shortcutsCommand.trackCommand(openShortcutsApp(runtime))}
        />
      </ScreenScroll>
    </Screen>
  );
}
