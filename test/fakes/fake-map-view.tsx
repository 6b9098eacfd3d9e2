import { View } from 'react-native';

/** A plain view whose `map` prop records the camera, circles and markers that it is given. */
export function FakeMapView(props) {
  return <View testID="map" map={props} />;
}
