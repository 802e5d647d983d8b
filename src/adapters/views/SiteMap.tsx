import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, type LatLng, Marker, type Region } from 'react-native-maps';

import type { Coordinates } from '@/domain/site';
import type { SiteMapProps } from '@/ports/nativeViews';
import { applyOpacity, TRANSITION_MS, useTheme } from '@/theme';

const METERS_PER_DEGREE = 111_320;
/** The side of the visible area, in radii of the circle. */
const VIEWPORT_RADII = 3.2;
/** About 10 m, which covers the rounding of a pin by the coordinate fields. */
const PIN_TOLERANCE_DEGREES = 0.0001;

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** The map widens one delta to its aspect ratio, so equal deltas keep the circle in view. */
function getViewport(pin: Coordinates, radiusM: number): Region {
  const delta = (radiusM * VIEWPORT_RADII) / METERS_PER_DEGREE;
  return { ...toLatLng(pin), latitudeDelta: delta, longitudeDelta: delta };
}

function isSamePin(a: Coordinates, b: Coordinates): boolean {
  return Math.max(Math.abs(a.lat - b.lat), Math.abs(a.lng - b.lng)) < PIN_TOLERANCE_DEGREES;
}

export function SiteMap({
  pin,
  radiusM,
  color,
  accessibilityLabel,
  onPinChange,
}: SiteMapProps): ReactElement {
  const { isDark } = useTheme();
  const mapRef = useRef<MapView>(null);
  // A circle that needs no camera move: the one in `initialRegion`, or one placed by a gesture.
  const visibleCircle = useRef(pin && { pin, radiusM });
  const [isMapReady, setIsMapReady] = useState(false);

  const centerOnPin = useEffectEvent(() => {
    if (!pin) return;
    const circle = visibleCircle.current;
    if (circle?.radiusM === radiusM && isSamePin(circle.pin, pin)) return;
    visibleCircle.current = null;
    mapRef.current?.animateToRegion(getViewport(pin, radiusM), TRANSITION_MS);
  });

  useEffect(() => {
    if (isMapReady) centerOnPin();
  }, [isMapReady, pin?.lat, pin?.lng, radiusM]);

  function movePin({ latitude, longitude }: LatLng): void {
    const newPin = { lat: latitude, lng: longitude };
    // The first pin is placed on a wide view, so the camera does zoom in on it.
    visibleCircle.current = pin ? { pin: newPin, radiusM } : null;
    onPinChange(newPin);
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      initialRegion={pin ? getViewport(pin, radiusM) : undefined}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsMapReady(true)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') movePin(nativeEvent.coordinate);
      }}
      onPoiClick={({ nativeEvent }) => movePin(nativeEvent.coordinate)}
    >
      {pin && (
        <>
          <Circle
            center={toLatLng(pin)}
            radius={radiusM}
            strokeWidth={2}
            strokeColor={color}
            fillColor={applyOpacity(color, 0.18)}
          />
          <Marker
            // Android does not redraw a marker when `pinColor` changes.
            key={color}
            draggable
            coordinate={toLatLng(pin)}
            pinColor={color}
            onDragEnd={({ nativeEvent }) => movePin(nativeEvent.coordinate)}
          />
        </>
      )}
    </MapView>
  );
}
