import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/app';
import { androidStorage, iosStorage } from '@/lib/adapters/async-storage';
import { expoGeocoder } from '@/lib/adapters/expo-geocoder';
import { expoLocationProvider } from '@/lib/adapters/expo-location-provider';
import { createExpoNotifier } from '@/lib/adapters/expo-notifier';
import { expoSystem } from '@/lib/adapters/expo-system';
import { javaScriptClock } from '@/lib/adapters/javascript-clock';
import { selectMapView } from '@/lib/adapters/native-map-view';
import { createNativeServices } from '@/lib/adapters/native-module';
import { startRuntime } from '@/lib/runtime/lifecycle';
import { createRuntime, type Runtime } from '@/lib/runtime/runtime';

const { platform } = expoSystem;
const platformServices =
  platform === 'ios'
    ? { storage: iosStorage, ...createNativeServices() }
    : { storage: androidStorage, clock: javaScriptClock, automation: null };

// The runtime starts outside React, because a shortcut can launch the process with no window.
const runtime: Runtime = createRuntime({
  ...platformServices,
  location: expoLocationProvider,
  geocoder: expoGeocoder,
  notifier: createExpoNotifier(() => runtime.i18n.t('notification.channelName')),
  system: expoSystem,
  MapView: selectMapView(platform, Constants.expoConfig?.extra?.hasGoogleMapsKey[platform]),
});
startRuntime(runtime);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { runtime }));
