import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import type { Coordinates } from '@/domain/site';

import { SiteMap } from './SiteMap';

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MockMapView extends Component {
    animateToRegion() {}
    render() {
      const { View } = jest.requireActual('react-native');
      return <View testID="map" {...this.props} />;
    }
  }
  return { __esModule: true, default: MockMapView, Circle: () => null, Marker: () => null };
});

const PIN = { lat: 45.55, lng: -122.65 };
const TAPPED_COORDINATE = { latitude: 45.551, longitude: -122.651 };
const onPinChange = jest.fn();
const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion');

function createMap(pin: Coordinates | null, radiusM = 150) {
  return (
    <SiteMap
      pin={pin}
      radiusM={radiusM}
      color="#3B82F6"
      accessibilityLabel="Map"
      onPinChange={onPinChange}
    />
  );
}

function renderReadyMap(pin: Coordinates | null) {
  jest.clearAllMocks();
  render(createMap(pin));
  fireEvent(screen.getByTestId('map'), 'mapReady');
}

function tapMap() {
  fireEvent.press(screen.getByTestId('map'), { nativeEvent: { coordinate: TAPPED_COORDINATE } });
  screen.rerender(createMap(onPinChange.mock.lastCall[0]));
}

// Google Maps throws on a camera move before its first layout, which can follow onMapReady.
test('the initial pin causes no camera move', () => {
  renderReadyMap(PIN);

  expect(animateToRegion).not.toHaveBeenCalled();
});

test('a tap moves the pin and not the camera', () => {
  renderReadyMap(PIN);

  tapMap();

  expect(onPinChange).toHaveBeenCalledWith({ lat: 45.551, lng: -122.651 });
  expect(animateToRegion).not.toHaveBeenCalled();
});

test('the camera zooms in on the first pin', () => {
  renderReadyMap(null);

  tapMap();

  expect(animateToRegion.mock.lastCall?.[0]).toMatchObject(TAPPED_COORDINATE);
});

test('the camera follows typed coordinates', () => {
  renderReadyMap(PIN);

  screen.rerender(createMap({ lat: 40.7, lng: -74 }));

  expect(animateToRegion.mock.lastCall?.[0]).toMatchObject({ latitude: 40.7, longitude: -74 });
});

test('the camera keeps a larger circle in view', () => {
  renderReadyMap(PIN);

  screen.rerender(createMap(PIN, 1000));

  const diameterDegrees = 2000 / 111_320;
  expect(animateToRegion.mock.lastCall?.[0].latitudeDelta).toBeGreaterThan(diameterDegrees);
});
