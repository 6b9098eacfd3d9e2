import AsyncStorage from '@react-native-async-storage/async-storage';
import { getInitialURL, parse } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { createStore } from 'zustand/vanilla';

import type { StatusSnapshot } from '@/lib/services/native-contract';

import { type AppProcess, createAppProcess } from './app-process';
import { createDevice, type DeviceState } from './fakes/device';
import { startReminderDelivery } from './fakes/fake-notifier';
import { createSampleGeocoder } from './fakes/sample-geocoder';
import { SchematicMap } from './fakes/schematic-map';
import { createScenarioState, isScenarioName, type ScenarioName } from './scenarios';

const SAVED_DEVICE_KEY = 'parkstub-dev.device';

function CrashingMap(): never {
  throw new Error('Simulated render error in the map.');
}

const MAP_VIEWS = { available: SchematicMap, missing: null, crashing: CrashingMap };

export const device = createDevice();

/** `launchCount` changes with each launch, which remounts the app. */
export const simulator = createStore<{ appProcess: AppProcess | null; launchCount: number }>(
  () => ({
    appProcess: null,
    launchCount: 0,
  }),
);

let stopProcess = (): void => {};

/** Ends the running process and launches another, on `nextState` if given. */
export function relaunchApp(nextState?: Partial<DeviceState>): void {
  stopProcess();
  if (nextState) device.setState({ ...device.getInitialState(), ...nextState });

  const showStatus = async (statusSnapshot: StatusSnapshot): Promise<void> =>
    device.setState({ statusSnapshot });
  const appProcess = createAppProcess(device, {
    geocoder: createSampleGeocoder(device),
    MapView: MAP_VIEWS[device.getState().map],
    liveStatus: { updateStatus: showStatus, endStatus: showStatus },
    logError: console.info,
  });
  stopProcess = appProcess.startProcess();
  simulator.setState(({ launchCount }) => ({ appProcess, launchCount: launchCount + 1 }));
}

export function loadScenario(name: ScenarioName | null): void {
  relaunchApp(createScenarioState(name, device.getState().language));
}

/** Applies `changes` while the app is in the background, as when the phone is pocketed. */
export function changeInBackground(changes: Partial<DeviceState>): void {
  device.setState({ isForeground: false });
  device.setState(changes);
  // React has to commit the background state before the app returns.
  setTimeout(() => device.setState({ isForeground: true }), 50);
}

/**
 * Launches the scenario named by `?scenario=`. Without one, restores the device of the last visit,
 * so that a reload acts as a relaunch.
 */
export async function startSimulator(): Promise<void> {
  const url = await getInitialURL();
  const scenarioName = String((url && parse(url).queryParams?.scenario) ?? '');
  device.setState({ language: getLocales()[0].languageCode === 'zh' ? 'zh-Hans' : 'en' });
  startReminderDelivery(device);
  if (isScenarioName(scenarioName)) return loadScenario(scenarioName);

  const savedDevice = await AsyncStorage.getItem(SAVED_DEVICE_KEY);
  device.subscribe((state) => {
    AsyncStorage.setItem(SAVED_DEVICE_KEY, JSON.stringify(state)).catch(console.info);
  });
  if (savedDevice) relaunchApp({ ...JSON.parse(savedDevice), isForeground: true });
  else loadScenario(null);
}
