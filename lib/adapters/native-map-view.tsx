import { type ComponentType, type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Circle,
  type LatLng,
  Marker,
  type Provider,
  type Region,
} from 'react-native-maps';

import { getMetersPerLongitudeDegree, METERS_PER_LATITUDE_DEGREE } from '@/lib/domain/coordinates';
import { convertFromMapDatum, convertToMapDatum } from '@/lib/domain/map-datum';
import type { Coordinates } from '@/lib/domain/types';
import type { MapCamera, MapViewProps } from '@/lib/services/map-view';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function convertToLatLng(point: Coordinates): LatLng {
  const { lat, lng } = convertToMapDatum(point);
  return { latitude: lat, longitude: lng };
}

function getEventPosition(event: { nativeEvent: { coordinate: LatLng } }): Coordinates {
  const { latitude, longitude } = event.nativeEvent.coordinate;
  return convertFromMapDatum({ lat: latitude, lng: longitude });
}

function getRegion({ center, spanM }: MapCamera): Region {
  return {
    ...convertToLatLng(center),
    latitudeDelta: spanM / METERS_PER_LATITUDE_DEGREE,
    longitudeDelta: spanM / getMetersPerLongitudeDegree(center.lat),
  };
}

function NativeMapView(props: MapViewProps & { provider: Provider }): ReactElement {
  const { camera, circles, markers, isDark, onPress, provider } = props;
  const mapRef = useRef<MapView>(null);

  useEffect(() => {
    mapRef.current?.animateToRegion(getRegion(camera));
  }, [camera]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={provider}
      initialRegion={getRegion(camera)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={(event) => {
        if (event.nativeEvent.action !== 'marker-press') onPress?.(getEventPosition(event));
      }}
      onPoiClick={(event) => onPress?.(getEventPosition(event))}
    >
      {circles.map(({ id, center, radiusM, strokeColor, fillColor }) => (
        <Circle
          key={id}
          center={convertToLatLng(center)}
          radius={radiusM}
          strokeColor={strokeColor}
          strokeWidth={2}
          fillColor={fillColor}
        />
      ))}
      {markers.map(({ id, position, view, onDrag, onDragEnd }) => (
        <Marker
          key={id}
          coordinate={convertToLatLng(position)}
          anchor={CENTER_ANCHOR}
          draggable={onDragEnd !== undefined}
          onDrag={(event) => onDrag?.(getEventPosition(event))}
          onDragEnd={(event) => onDragEnd?.(getEventPosition(event))}
        >
          {view}
        </Marker>
      ))}
    </MapView>
  );
}

function GoogleMapView(props: MapViewProps): ReactElement {
  return <NativeMapView {...props} provider="google" />;
}

function SystemMapView(props: MapViewProps): ReactElement {
  return <NativeMapView {...props} provider={undefined} />;
}

/** Returns null on Android without a key, where mounting a map crashes. */
export function selectMapView(
  platform: 'ios' | 'android',
  hasGoogleKey: boolean,
): ComponentType<MapViewProps> | null {
  if (hasGoogleKey) return GoogleMapView;
  return platform === 'ios' ? SystemMapView : null;
}
