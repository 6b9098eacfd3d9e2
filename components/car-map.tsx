import { type ReactElement, useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from '@/lib/domain/types';

import { CarPin, ParkingMap } from './parking-map';

const SPAN_M = 260;

/** A static map with the pin of a parked car. */
export function CarMap({
  lat,
  lng,
  style,
}: Coordinates & { style: StyleProp<ViewStyle> }): ReactElement {
  const camera = useMemo(() => ({ center: { lat, lng }, spanM: SPAN_M }), [lat, lng]);
  const markers = [{ id: 'car', position: camera.center, view: <CarPin /> }];
  return <ParkingMap camera={camera} circles={[]} markers={markers} style={style} />;
}
