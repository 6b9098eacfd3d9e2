import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatBeijingTime } from '@/lib/domain/beijing-time';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/domain/time';

import type { AppProcess } from '../app-process';
import type { DeviceState } from '../fakes/device';
import type { FakeCommandChannel } from '../fakes/fake-command-channel';
import { SAMPLE_SITES } from '../sample-sites';
import { isScenarioName, SCENARIOS } from '../scenarios';
import { changeInBackground, device, loadScenario, relaunchApp } from '../simulator';
import { PanelButton, PanelGroup, PanelText } from './panel-controls';

const CLOCK_STEPS = {
  '+5 min': 5 * MINUTE_MS,
  '+20 min': 20 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+1 day': DAY_MS,
  '-1 h': -HOUR_MS,
};

const COMMANDS: Record<string, Parameters<FakeCommandChannel['sendCommand']>[0]> = {
  'Shortcut: start': { name: 'start', source: 'shortcut', deviceName: 'BYD Audio' },
  'Shortcut: start as Rental': { name: 'start', source: 'shortcut', deviceName: 'Rental' },
  'Shortcut: end': { name: 'end', source: 'shortcut' },
  'Shortcut: get zone': { name: 'getZone', source: 'shortcut' },
  'CarPlay: start': { name: 'start', source: 'carplay' },
  'CarPlay: end': { name: 'end', source: 'carplay' },
};

function DeviceSetting<Field extends keyof DeviceState>(props: {
  title: string;
  field: Field;
  values: DeviceState[Field][];
}): ReactElement {
  const currentValue = useStore(device, (state) => state[props.field]);
  return (
    <PanelGroup title={props.title}>
      {props.values.map((value) => (
        <PanelButton
          key={String(value)}
          label={String(value)}
          isSelected={value === currentValue}
          onPress={() => changeInBackground({ [props.field]: value })}
        />
      ))}
    </PanelGroup>
  );
}

function CommandButtons({ appProcess }: { appProcess: AppProcess }): ReactElement {
  const [resultText, setResultText] = useState('');
  return (
    <>
      <PanelGroup title="Automation">
        {Object.entries(COMMANDS).map(([label, command]) => (
          <PanelButton
            key={label}
            label={label}
            onPress={async () => {
              const { isSuccess, message } = await appProcess.commandChannel.sendCommand(command);
              setResultText(`${isSuccess ? 'Result' : 'Error'}: ${message}`);
            }}
          />
        ))}
        <PanelButton label="Tap the widget" onPress={appProcess.system.tapWidget} />
      </PanelGroup>
      {resultText !== '' && <PanelText>{resultText}</PanelText>}
    </>
  );
}

/** What the app has handed to the system. */
function SystemOutput(): ReactElement {
  const { statusSnapshot, pendingReminders, deliveredReminders, openedUrls } = useStore(device);
  const ticket = statusSnapshot?.ticket;
  const lines = {
    'Live status': ticket
      ? [ticket.zone, ticket.current.fee, ticket.asOf, ticket.current.caption].join(' · ')
      : statusSnapshot?.idleTitle,
    'Pending reminders': pendingReminders
      .map(({ fireAt }) => formatBeijingTime(Date.parse(fireAt)))
      .join(' '),
    'Delivered reminders': deliveredReminders.map(({ title }) => title).join('; '),
    'Last opened URL': openedUrls.at(-1),
  };
  return (
    <View>
      {Object.entries(lines).map(([label, text]) => (
        <PanelText key={label}>{`${label}: ${text || 'none'}`}</PanelText>
      ))}
    </View>
  );
}

export function ControlPanel({ appProcess }: { appProcess: AppProcess }): ReactElement {
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <PanelGroup title="App">
        <PanelButton label="Relaunch" onPress={() => relaunchApp()} />
        <PanelButton
          label="Reset to a fresh install"
          onPress={() => loadScenario('fresh-install')}
        />
        <PanelButton label="Reset to sample data" onPress={() => loadScenario(null)} />
      </PanelGroup>
      <PanelGroup title="Clock">
        {Object.entries(CLOCK_STEPS).map(([label, stepMs]) => (
          <PanelButton
            key={label}
            label={label}
            onPress={() =>
              changeInBackground({ clockOffsetMs: device.getState().clockOffsetMs + stepMs })
            }
          />
        ))}
      </PanelGroup>
      <PanelGroup title="Position">
        {Object.values(SAMPLE_SITES).map(({ name, position }) => (
          <PanelButton
            key={name.en}
            label={name.en}
            onPress={() => device.setState({ position })}
          />
        ))}
      </PanelGroup>
      <CommandButtons appProcess={appProcess} />
      <SystemOutput />
      <DeviceSetting title="GPS" field="gps" values={['accurate', 'inaccurate', 'silent']} />
      <DeviceSetting
        title="Location permission"
        field="locationPermission"
        values={['undetermined', 'denied', 'approximate', 'whenInUse', 'always']}
      />
      <DeviceSetting
        title="Notification permission"
        field="notificationPermission"
        values={['undetermined', 'denied', 'granted']}
      />
      <DeviceSetting title="Answer to dialogs" field="dialogAnswer" values={['allow', 'deny']} />
      <DeviceSetting title="Offline" field="isOffline" values={[false, true]} />
      <DeviceSetting title="Storage writes" field="writes" values={['succeed', 'fail', 'stall']} />
      <DeviceSetting title="Language" field="language" values={['en', 'zh-Hans']} />
      <PanelGroup title="Scenario">
        {Object.keys(SCENARIOS)
          .filter(isScenarioName)
          .map((name) => (
            <PanelButton key={name} label={name} onPress={() => loadScenario(name)} />
          ))}
      </PanelGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: 260 },
  content: { gap: 10, padding: 12 },
});
