import { convertToMapDatum } from './map-datum';
import type { Coordinates } from './types';

/** Returns the URL that opens the system maps app at `destination`, in the datum of its tiles. */
export function buildDirectionsUrl(destination: Coordinates, platform: 'ios' | 'android'): string {
  const { lat, lng } = convertToMapDatum(destination);
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return platform === 'ios'
    ? `http://maps.apple.com/?daddr=${point}&dirflg=w`
    : `geo:${point}?q=${point}`;
}
