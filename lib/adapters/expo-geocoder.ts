import * as Location from 'expo-location';

import { formatAddress } from '@/lib/domain/address';
import type { Geocoder } from '@/lib/services/location';

// The geocoder is taken to use WGS-84, like the fixes. If a device check shows that it uses GCJ-02,
// convert here and nowhere else.
export const expoGeocoder: Geocoder = {
  async searchAddress(query) {
    const matches = await Location.geocodeAsync(query);
    return matches.map(({ latitude, longitude }) => ({ lat: latitude, lng: longitude }));
  },

  async getAddress({ lat, lng }) {
    const [parts] = await Location.reverseGeocodeAsync({ latitude: lat, longitude: lng });
    return parts ? formatAddress(parts) : null;
  },
};
