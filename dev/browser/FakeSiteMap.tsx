import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { Coordinates } from '@/domain/site';
import { areCoordinatesEqual } from '@/domain/siteCoordinates';
import type { SiteMapProps } from '@/ports/nativeViews';
import { INITIAL_POSITION } from '@dev/fakes/location';

import { FakeStreetGrid } from './FakeStreetGrid';

/** About 2 km from the phone, so that the phone can arrive at a site that is placed by hand. */
const DEFAULT_CENTER: Coordinates = { ...INITIAL_POSITION, lat: INITIAL_POSITION.lat + 0.02 };
const METERS_PER_DEGREE = 111_320;
/** The map zooms out in steps to keep the circle within this many pixels. */
const MAX_CIRCLE_RADIUS = 100;
/** A teardrop with its tip at the origin. */
const PIN_PATH = 'M0 0C-4-8-13-15-13-24a13 13 0 0 1 26 0C13-15 4-8 0 0Z';
const PIN_HEAD_Y = -24;
const PIN_GRAB_RADIUS = 26;

/** Pixels from the center of the map. */
interface Point {
  x: number;
  y: number;
}

interface Camera {
  center: Coordinates;
  metersPerPixel: number;
}

function getPixelsPerDegree({ center, metersPerPixel }: Camera): Point {
  const scale = METERS_PER_DEGREE / metersPerPixel;
  return { x: scale * Math.cos((center.lat * Math.PI) / 180), y: -scale };
}

function projectCoordinates({ lat, lng }: Coordinates, camera: Camera): Point {
  const scale = getPixelsPerDegree(camera);
  return { x: (lng - camera.center.lng) * scale.x, y: (lat - camera.center.lat) * scale.y };
}

function unprojectPoint({ x, y }: Point, camera: Camera): Coordinates {
  const scale = getPixelsPerDegree(camera);
  return { lat: camera.center.lat + y / scale.y, lng: camera.center.lng + x / scale.x };
}

export function FakeSiteMap({
  pin,
  radiusM,
  color,
  accessibilityLabel,
  onPinChange,
}: SiteMapProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [drag, setDrag] = useState<{ point: Point; pageOffset: Point } | null>(null);
  const [lastDrop, setLastDrop] = useState<{ pin: Coordinates; center: Coordinates } | null>(null);
  // The camera follows a pin that was set elsewhere, but not one that was dropped on the map.
  const isDropped = pin && lastDrop && areCoordinatesEqual(pin, lastDrop.pin);
  const camera: Camera = {
    center: isDropped ? lastDrop.center : (pin ?? DEFAULT_CENTER),
    metersPerPixel: 2 * Math.ceil(radiusM / (2 * MAX_CIRCLE_RADIUS)),
  };
  const pinPoint = drag?.point ?? (pin && projectCoordinates(pin, camera));

  function startDrag({ nativeEvent }: GestureResponderEvent): void {
    const { locationX, locationY, pageX, pageY } = nativeEvent;
    const touch = { x: locationX - width / 2, y: locationY - height / 2 };
    const isOnPin =
      pinPoint &&
      Math.hypot(touch.x - pinPoint.x, touch.y - pinPoint.y - PIN_HEAD_Y) <= PIN_GRAB_RADIUS;
    const point = isOnPin ? pinPoint : touch;
    setDrag({ point, pageOffset: { x: point.x - pageX, y: point.y - pageY } });
  }

  function continueDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    if (!drag) return;
    const point = { x: pageX + drag.pageOffset.x, y: pageY + drag.pageOffset.y };
    const isOnMap = Math.abs(point.x) <= width / 2 && Math.abs(point.y) <= height / 2;
    if (isOnMap) setDrag({ ...drag, point });
  }

  function finishDrag(): void {
    if (!drag) return;
    const newPin = unprojectPoint(drag.point, camera);
    setLastDrop({ pin: newPin, center: camera.center });
    setDrag(null);
    onPinChange(newPin);
  }

  return (
    <View
      role="img"
      aria-label={accessibilityLabel}
      style={styles.map}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
      onResponderRelease={finishDrag}
      onResponderTerminate={() => setDrag(null)}
    >
      <Svg width="100%" height="100%">
        <G transform={`translate(${width / 2} ${height / 2})`}>
          <FakeStreetGrid
            origin={projectCoordinates(INITIAL_POSITION, camera)}
            metersPerPixel={camera.metersPerPixel}
            width={width}
            height={height}
          />
          {pinPoint && (
            <G transform={`translate(${pinPoint.x} ${pinPoint.y})`}>
              <Circle
                r={radiusM / camera.metersPerPixel}
                fill={color}
                fillOpacity={0.18}
                stroke={color}
                strokeWidth={2}
              />
              <Ellipse rx={6} ry={2.5} fill="black" fillOpacity={0.25} />
              <Path d={PIN_PATH} fill={color} stroke="white" strokeWidth={1.5} />
              <Circle cy={PIN_HEAD_Y} r={4.5} fill="white" />
            </G>
          )}
        </G>
      </Svg>
    </View>
  );
}

// Without `touchAction`, a touch screen scrolls the page instead of dragging the pin.
const BROWSER_STYLE = { cursor: 'pointer', touchAction: 'none', userSelect: 'none' } as const;

const styles = StyleSheet.create({
  map: { flex: 1, ...BROWSER_STYLE },
});
