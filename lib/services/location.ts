import type { Coordinates, LocationFix } from '@/lib/domain/types';

import type { Unsubscribe } from './clock';

/** `approximate` is granted with Precise Location off, which is too coarse for zones. */
export type LocationPermission = 'undetermined' | 'denied' | 'approximate' | 'whenInUse' | 'always';

export function isLocationGranted(permission: LocationPermission): boolean {
  return permission !== 'undetermined' && permission !== 'denied';
}

export interface LocationProvider {
  getPermissionStatus(): Promise<LocationPermission>;
  requestPermission(scope: 'whenInUse' | 'always'): Promise<void>;
  /** Delivers fixes until unsubscribed. Delivers nothing when positioning fails. */
  watchPosition(listener: (fix: LocationFix) => void): Unsubscribe;
}

/** Both calls reject when offline and have no timeout of their own. */
export interface Geocoder {
  searchAddress(query: string): Promise<Coordinates[]>;
  getAddress(point: Coordinates): Promise<string | null>;
}
