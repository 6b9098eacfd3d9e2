import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { App } from '@/app/app';
import type { ReminderNotification } from '@/lib/services/notifier';

import { device, simulator } from '../simulator';
import { ControlPanel } from './control-panel';
import { PANEL_COLORS, PanelText } from './panel-controls';

/** The latest delivered reminder, until it is tapped. */
function ReminderBanner({ onTap }: { onTap(): void }): ReactElement | null {
  const reminder = useStore(device, (state) => state.deliveredReminders.at(-1));
  const [tappedReminder, setTappedReminder] = useState<ReminderNotification>();
  if (!reminder || reminder === tappedReminder) return null;
  return (
    <Pressable
      role="button"
      style={styles.banner}
      onPress={() => {
        setTappedReminder(reminder);
        onTap();
      }}
    >
      <PanelText>{reminder.title}</PanelText>
      <PanelText isDim>{reminder.body}</PanelText>
    </Pressable>
  );
}

/** The app at phone width, below a bar that opens the control panel. Nothing overlaps the app. */
export function DevShell(): ReactElement | null {
  const { appProcess, launchCount } = useStore(simulator);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  if (!appProcess) return null;
  return (
    <SafeAreaProvider style={styles.window}>
      <SafeAreaView edges={['top']} style={styles.phone}>
        <Pressable role="button" style={styles.bar} onPress={() => setIsPanelOpen(!isPanelOpen)}>
          <PanelText isDim>
            {isPanelOpen ? 'Hide simulator controls' : 'Simulator controls'}
          </PanelText>
        </Pressable>
        {isPanelOpen && <ControlPanel appProcess={appProcess} />}
        <ReminderBanner onTap={appProcess.notifier.tapReminder} />
        <View testID="app" style={styles.app}>
          <App key={launchCount} runtime={appProcess.runtime} />
        </View>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { alignItems: 'center', backgroundColor: PANEL_COLORS.background },
  phone: { flex: 1, width: '100%', maxWidth: 440 },
  bar: { height: 20, alignItems: 'center', justifyContent: 'center' },
  banner: { margin: 8, padding: 12, borderRadius: 14, backgroundColor: PANEL_COLORS.control },
  app: { flex: 1, overflow: 'hidden' },
});
