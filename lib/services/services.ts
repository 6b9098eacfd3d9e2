import type { ComponentType } from 'react';

import type { Automation } from './automation';
import type { Clock } from './clock';
import type { KeyValueStorage } from './key-value-storage';
import type { Geocoder, LocationProvider } from './location';
import type { MapViewProps } from './map-view';
import type { Notifier } from './notifier';
import type { System } from './system';

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export interface Services {
  clock: Clock;
  storage: KeyValueStorage;
  location: LocationProvider;
  geocoder: Geocoder;
  notifier: Notifier;
  system: System;
  /** Null on Android. */
  automation: Automation | null;
  /** Null on Android without a Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
}
