import type { Coordinates } from './types';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the haversine distance. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Returns the point at a planar offset from `origin`. Accurate for a few kilometers. */
export function offsetCoordinates(origin: Coordinates, eastM: number, northM: number): Coordinates {
  return {
    lat: origin.lat + northM / METERS_PER_LATITUDE_DEGREE,
    lng: origin.lng + eastM / getMetersPerLongitudeDegree(origin.lat),
  };
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/**
 * Parses a typed pair such as `39.9075, 116.3913`. Longitude-first pairs, which Chinese map
 * services use, are accepted when the first number cannot be a latitude.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const match = /^(-?\d+\.\d+)\s*[,、\s]\s*(-?\d+\.\d+)$/.exec(text.normalize('NFKC').trim());
  if (!match) return null;
  const [first, second] = [Number(match[1]), Number(match[2])];
  const [lat, lng] = Math.abs(first) > 90 ? [second, first] : [first, second];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
