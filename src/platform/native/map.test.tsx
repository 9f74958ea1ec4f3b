import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import NativeMapView, { Marker, Polygon, Polyline, UrlTile } from 'react-native-maps';

import { MapMarker, MapPolygon } from './map-overlays';
import { MapView } from './map-view';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.useFakeTimers();

const UTRECHT = { lat: 52.0907, lon: 5.1214 };
const UTRECHT_LAT_LNG = { latitude: 52.0907, longitude: 5.1214 };
const TRIANGLE = [UTRECHT, { lat: 52.1, lon: 5.1214 }, { lat: 52.1, lon: 5.13 }];
const TILES = { urlTemplate: 'https://example.com/{z}/{x}/{y}.png', version: 'v1' };
const MARKER = { position: UTRECHT, size: { width: 48, height: 52 }, anchor: 'bottom', label: 'A' };

const getNativeMap = () => screen.UNSAFE_getByType(NativeMapView);
const makeMapReady = () => fireEvent(screen.root, 'mapReady');

function pressNativeMap() {
  fireEvent(getNativeMap(), 'press', { nativeEvent: { coordinate: UTRECHT_LAT_LNG } });
}

function renderMap({ isReady = true, ...props } = {}) {
  render(
    <MapView
      size={{ width: 512, height: 800 }}
      bottomInset={80}
      initialCamera={{ center: UTRECHT, zoom: 10 }}
      tiles={TILES}
      onCameraChange={jest.fn()}
      {...props}
    />,
  );
  if (isReady) makeMapReady();
}

describe('tiles', () => {
  it('replaces the content of the provider', () => {
    renderMap();

    expect(getNativeMap().props.mapType).toBe(
      Platform.select({ ios: 'standard', android: 'none' }),
    );
    expect(screen.UNSAFE_getByType(UrlTile).props.shouldReplaceMapContent).toBe(true);
  });

  it('caches them by version', () => {
    renderMap();

    expect(screen.UNSAFE_getByType(UrlTile).props.tileCachePath).toMatch(/\/tiles\/v1\/?$/);
  });

  it('shows the map of the provider where the tiles have no streets', () => {
    renderMap({ tiles: { ...TILES, lacksDetail: true } });

    expect(getNativeMap().props.mapType).toBe('standard');
    expect(screen.UNSAFE_queryByType(UrlTile)).toBeNull();
  });

  it('keeps the cached tiles while offline', () => {
    renderMap({ tiles: { ...TILES, lacksDetail: true, isOffline: true } });

    expect(screen.UNSAFE_getByType(UrlTile).props.offlineMode).toBe(true);
  });
});

describe('camera', () => {
  it('reports a region as a centre and a zoom', () => {
    const onCameraChange = jest.fn();
    renderMap({ onCameraChange });

    const region = { ...UTRECHT_LAT_LNG, longitudeDelta: 720 / 2 ** 14, latitudeDelta: 0.04 };
    fireEvent(getNativeMap(), 'regionChangeComplete', region);

    expect(onCameraChange).toHaveBeenCalledWith({ center: UTRECHT, zoom: 14 });
  });

  it('makes a move that was asked for before the map was ready', () => {
    const animateToRegion = jest.spyOn(NativeMapView.prototype, 'animateToRegion');
    const ref = createRef();
    renderMap({ ref, isReady: false });
    ref.current.moveCamera({ center: UTRECHT, zoom: 16 }, 400);

    makeMapReady();

    const expectedRegion = expect.objectContaining({ longitudeDelta: 720 / 2 ** 16 });
    expect(animateToRegion).toHaveBeenLastCalledWith(expectedRegion, 0);
  });

  it('keeps the legal label of the provider above the sheet', () => {
    renderMap();

    expect(getNativeMap().props.mapPadding.bottom).toBe(80);
  });
});

describe('presses', () => {
  it('reports the position of a press on the map', () => {
    const onPress = jest.fn();
    renderMap({ onPress });

    pressNativeMap();
    act(() => jest.runAllTimers());

    expect(onPress).toHaveBeenCalledWith(UTRECHT);
  });

  it('does not report a press on a polygon as a press on the map', () => {
    const onPress = jest.fn();
    const children = <MapPolygon vertices={TRIANGLE} color="red" onPress={jest.fn()} />;
    renderMap({ onPress, children });

    pressNativeMap();
    fireEvent.press(screen.UNSAFE_getByType(Polygon));
    act(() => jest.runAllTimers());

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('overlays', () => {
  it('puts the tip of a pin on its position', () => {
    renderMap({ children: <MapMarker {...MARKER} /> });

    expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
      coordinate: UTRECHT_LAT_LNG,
      anchor: { x: 0.5, y: 1 },
      centerOffset: { x: 0, y: -26 },
    });
  });

  it('stops redrawing a marker once it is drawn', () => {
    renderMap({ children: <MapMarker {...MARKER} /> });

    act(() => jest.runAllTimers());

    expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
  });

  it('draws a dashed outline with the part that supports it', () => {
    renderMap({ children: <MapPolygon vertices={TRIANGLE} color="red" isDashed /> });

    const outline = screen.UNSAFE_getByType(Platform.select({ ios: Polygon, android: Polyline }));

    expect(outline.props).toMatchObject({ lineDashPattern: [8, 6], strokeWidth: 2.5 });
  });

  it('draws two vertices as a line', () => {
    renderMap({ children: <MapPolygon vertices={TRIANGLE.slice(0, 2)} color="red" /> });

    expect(screen.UNSAFE_getByType(Polyline).props.coordinates).toHaveLength(2);
  });
});
