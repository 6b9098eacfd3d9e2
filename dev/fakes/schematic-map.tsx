import { type ReactElement, useId, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Defs, G, Pattern, Rect } from 'react-native-svg';

import {
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
  offsetCoordinates,
} from '@/lib/domain/coordinates';
import type { Coordinates } from '@/lib/domain/types';
import type { MapMarker, MapViewProps } from '@/lib/services/map-view';

const LIGHT_PALETTE = { road: '#FFFFFF', block: '#E6EBE0', building: '#DBE2D3', park: '#D2E7C4' };
const DARK_PALETTE = { road: '#2A3E55', block: '#17283A', building: '#1C3044', park: '#1C3A36' };
const MARKER_BOX_SIZE = 44;
const TILE_SIZE = 300;
/** The blocks of one pattern tile, as x, y, width and height. */
const BLOCKS = [
  [6, 6, 84, 62],
  [95, 6, 106, 62],
  [206, 6, 88, 62],
  [6, 73, 84, 78],
  [95, 73, 62, 78],
  [162, 73, 132, 78],
  [6, 159, 120, 66],
  [131, 159, 70, 66],
  [206, 159, 88, 135],
  [6, 230, 84, 64],
  [95, 230, 106, 64],
] as const;
const PARK_BLOCK_INDEX = 7;

interface Point {
  x: number;
  y: number;
}

interface Projection {
  pointsPerMeter: number;
  projectPosition(position: Coordinates): Point;
  unprojectPoint(point: Point): Coordinates;
}

function createProjection({ camera }: MapViewProps, size: LayoutRectangle, pan: Point): Projection {
  const { center } = camera;
  const pointsPerMeter = Math.min(size.width, size.height) / camera.spanM;
  const origin = { x: size.width / 2 + pan.x, y: size.height / 2 + pan.y };
  return {
    pointsPerMeter,
    projectPosition: ({ lat, lng }) => ({
      x: origin.x + (lng - center.lng) * getMetersPerLongitudeDegree(center.lat) * pointsPerMeter,
      y: origin.y - (lat - center.lat) * METERS_PER_LATITUDE_DEGREE * pointsPerMeter,
    }),
    unprojectPoint: ({ x, y }) =>
      offsetCoordinates(center, (x - origin.x) / pointsPerMeter, (origin.y - y) / pointsPerMeter),
  };
}

function Streets({ isDark, origin }: { isDark: boolean; origin: Point }): ReactElement {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const patternId = `streets-${useId()}`;
  return (
    <>
      <Defs>
        <Pattern
          id={patternId}
          width={TILE_SIZE}
          height={TILE_SIZE}
          patternUnits="userSpaceOnUse"
          patternTransform={`translate(${origin.x - 126} ${origin.y - 70}) rotate(-14)`}
        >
          <Rect width={TILE_SIZE} height={TILE_SIZE} fill={palette.road} />
          {BLOCKS.map(([x, y, width, height], index) => (
            <G key={index} transform={`translate(${x} ${y})`}>
              <Rect width={width} height={height} rx={3} fill={palette.block} />
              <Rect
                x={7}
                y={7}
                width={width - 14}
                height={height - 14}
                rx={6}
                fill={index === PARK_BLOCK_INDEX ? palette.park : palette.building}
              />
            </G>
          ))}
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </>
  );
}

function Marker({
  marker,
  projection,
}: {
  marker: MapMarker;
  projection: Projection;
}): ReactElement {
  const [drag, setDrag] = useState<Point>({ x: 0, y: 0 });
  const { x, y } = projection.projectPosition(marker.position);
  const gesture = Gesture.Pan()
    .enabled(marker.onDragEnd !== undefined)
    .minDistance(0)
    .runOnJS(true)
    .onUpdate(({ translationX, translationY }) => {
      setDrag({ x: translationX, y: translationY });
      marker.onDrag?.(projection.unprojectPoint({ x: x + translationX, y: y + translationY }));
    })
    .onEnd(({ translationX, translationY }) => {
      setDrag({ x: 0, y: 0 });
      marker.onDragEnd?.(projection.unprojectPoint({ x: x + translationX, y: y + translationY }));
    });
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={`marker-${marker.id}`}
        style={[styles.marker, { left: x + drag.x, top: y + drag.y }]}
      >
        {marker.view}
      </View>
    </GestureDetector>
  );
}

/** A street pattern that is the same everywhere, under circles and markers drawn to scale. */
export function SchematicMap(props: MapViewProps): ReactElement {
  const { camera, circles, markers, isDark, onPress } = props;
  const [size, setSize] = useState<LayoutRectangle>({ x: 0, y: 0, width: 0, height: 0 });
  // A pan applies only to the camera under which it was made.
  const [pan, setPan] = useState({ camera, x: 0, y: 0 });
  const offset = pan.camera === camera ? pan : { x: 0, y: 0 };
  const projection = createProjection(props, size, offset);

  const panGesture = Gesture.Pan()
    .enabled(onPress !== undefined)
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      setPan({ camera, x: offset.x + changeX, y: offset.y + changeY }),
    );
  const tapGesture = Gesture.Tap()
    .enabled(onPress !== undefined)
    .runOnJS(true)
    .onStart((point) => onPress?.(projection.unprojectPoint(point)));

  return (
    <View
      testID="map"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
        <View style={StyleSheet.absoluteFill}>
          <Svg width={size.width} height={size.height}>
            <Streets isDark={isDark} origin={projection.projectPosition(camera.center)} />
            {circles.map(({ id, center, radiusM, strokeColor, fillColor }) => (
              <Circle
                key={id}
                cx={projection.projectPosition(center).x}
                cy={projection.projectPosition(center).y}
                r={radiusM * projection.pointsPerMeter}
                stroke={strokeColor}
                strokeWidth={2}
                fill={fillColor}
              />
            ))}
          </Svg>
        </View>
      </GestureDetector>
      {markers.map((marker) => (
        <Marker key={marker.id} marker={marker} projection={projection} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
