import * as Location from 'expo-location';

import type { LocationPermission, LocationProvider } from '@/lib/services/location';

function convertPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (!response.granted) return response.canAskAgain ? 'undetermined' : 'denied';
  if (response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse') {
    return 'approximate';
  }
  return response.ios?.scope === 'always' ? 'always' : 'whenInUse';
}

export const expoLocationProvider: LocationProvider = {
  async getPermissionStatus() {
    return convertPermission(await Location.getForegroundPermissionsAsync());
  },

  async requestPermission(scope) {
    if (scope === 'always') await Location.requestBackgroundPermissionsAsync();
    else await Location.requestForegroundPermissionsAsync();
  },

  // `getCurrentPositionAsync` cannot be cancelled and can hang, so every fix comes from a watch.
  watchPosition(listener) {
    let isWatching = true;
    const subscription = Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, distanceInterval: 0, timeInterval: 1000 },
      ({ coords, timestamp }) => {
        if (!isWatching) return;
        listener({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy ?? Infinity,
          takenAtMs: timestamp,
        });
      },
      // A watch that cannot start delivers no fix, which the caller's timeout reports.
    ).catch(() => null);

    return () => {
      isWatching = false;
      void subscription.then((watch) => watch?.remove());
    };
  },
};
