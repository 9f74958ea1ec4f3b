import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { PixelRatio, Platform } from 'react-native';
import NativeMapView, { Marker, Polygon, Polyline, UrlTile } from 'react-native-maps';

import { MapMarker, MapPolygon } from './map-overlays';
import { MapView } from './map-view';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const UTRECHT = { lat: 52.0907, lon: 5.1214 };
const UTRECHT_LAT_LNG = { latitude: 52.0907, longitude: 5.1214 };
const GHENT = { lat: 51.05, lon: 3.72 };
const TRIANGLE = [UTRECHT, { lat: 52.1, lon: 5.1214 }, { lat: 52.1, lon: 5.13 }];
const TILES = { urlTemplate: 'https://example.com/{z}/{x}/{y}.png', version: 'v1' };
const MARKER = { position: UTRECHT, size: { width: 48, height: 52 }, anchor: 'bottom', label: 'A' };

const getNativeMap = () => screen.UNSAFE_getByType(NativeMapView);
const makeMapReady = () => fireEvent(screen.root, 'mapReady');

function pressNativeMap(action = 'press') {
  fireEvent(getNativeMap(), 'press', { nativeEvent: { coordinate: UTRECHT_LAT_LNG, action } });
}

function reportRegion(region) {
  fireEvent(getNativeMap(), 'regionChangeComplete', region);
}

/** Returns the centre of each camera command, in order. */
function spyOnCameraCommands() {
  const centers = [];
  for (const command of ['animateToRegion', 'animateCamera', 'setCamera']) {
    jest.spyOn(NativeMapView.prototype, command).mockImplementation((target) => {
      const { latitude, longitude } = target.center ?? target;
      centers.push({ lat: latitude, lon: longitude });
    });
  }
  return centers;
}

function createMap(props) {
  return (
    <MapView
      size={{ width: 512, height: 800 }}
      bottomInset={80}
      initialCamera={{ center: UTRECHT, zoom: 10 }}
      tiles={TILES}
      onCameraChange={jest.fn()}
      {...props}
    />
  );
}

function renderMap({ isReady = true, ...props } = {}) {
  const ref = createRef();
  render(createMap({ ref, ...props }));
  if (isReady) makeMapReady();
  return ref;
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

  it('mounts a zone again after a new tile layer, which would otherwise cover it', () => {
    const children = <MapPolygon vertices={TRIANGLE} color="red" />;
    renderMap({ children, tiles: undefined });
    const firstPolygon = screen.UNSAFE_getByType(Polygon).instance;

    screen.rerender(createMap({ children }));

    expect(screen.UNSAFE_getByType(Polygon).instance === firstPolygon).toBe(false);
  });
});

describe('camera', () => {
  it('reports the zoom of a region', () => {
    const onCameraChange = jest.fn();
    renderMap({ onCameraChange });

    reportRegion({ ...UTRECHT_LAT_LNG, longitudeDelta: 720 / 2 ** 14, latitudeDelta: 0.04 });

    expect(onCameraChange.mock.lastCall[0].zoom).toBe(14);
  });

  it('reports the latitude at the centre of the view', () => {
    const onCameraChange = jest.fn();
    renderMap({ onCameraChange });

    reportRegion({ latitude: 52, longitude: 5, longitudeDelta: 10, latitudeDelta: 10 });

    const expectedLatitude = Platform.select({ ios: 52, android: 52.28 });
    expect(onCameraChange.mock.lastCall[0].center.lat).toBeCloseTo(expectedLatitude);
  });

  it('reports a move without waiting for a region event', () => {
    const onCameraChange = jest.fn();
    const ref = renderMap({ onCameraChange });

    ref.current.moveCamera({ center: GHENT, zoom: 16 }, 400);

    expect(onCameraChange).toHaveBeenCalledWith({ center: GHENT, zoom: 16 });
  });

  it('starts a move in a later frame than the props that came with it', () => {
    const ref = renderMap();
    const centers = spyOnCameraCommands();

    ref.current.moveCamera({ center: GHENT, zoom: 16 }, 400);
    expect(centers).toEqual([]);

    act(() => jest.runAllTimers());
    expect(centers).toEqual([GHENT]);
  });

  it('makes a move that was asked for before the map was ready', () => {
    const centers = spyOnCameraCommands();
    const ref = renderMap({ isReady: false });
    ref.current.moveCamera({ center: GHENT, zoom: 16 }, 400);

    makeMapReady();

    expect(centers).toEqual([GHENT]);
  });

  it('stays where the user panned to when the map becomes ready again', () => {
    renderMap();
    reportRegion({ latitude: 51, longitude: 3.72, longitudeDelta: 0.01, latitudeDelta: 0.01 });
    const centers = spyOnCameraCommands();

    makeMapReady();

    expect(centers).toEqual([{ lat: expect.closeTo(51), lon: 3.72 }]);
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

    expect(onPress).toHaveBeenCalledWith(UTRECHT);
  });

  it('ignores the late map press that follows a press on a marker', () => {
    const onPress = jest.fn();
    renderMap({ onPress, children: <MapMarker {...MARKER} onPress={jest.fn()} /> });

    fireEvent.press(screen.UNSAFE_getByType(Marker));
    pressNativeMap('marker-press');
    act(() => jest.advanceTimersByTime(350));
    pressNativeMap();
    act(() => jest.runAllTimers());

    expect(onPress).not.toHaveBeenCalled();
  });

  it('does not give a press on a marker to the zone below it', () => {
    const onZonePress = jest.fn();
    const children = (
      <>
        <MapPolygon vertices={TRIANGLE} color="red" onPress={onZonePress} />
        <MapMarker {...MARKER} onPress={jest.fn()} />
      </>
    );
    renderMap({ children });

    fireEvent.press(screen.UNSAFE_getByType(Marker));
    fireEvent.press(screen.UNSAFE_getByType(Polygon));

    expect(onZonePress).not.toHaveBeenCalled();
  });

  it.each(['marker-press', 'polygon-press'])(
    'reports one map press for a %s without a handler',
    (action) => {
      const onPress = jest.fn();
      renderMap({ onPress });

      pressNativeMap(action);
      pressNativeMap();

      expect(onPress).toHaveBeenCalledTimes(1);
    },
  );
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

    const scale = Platform.select({ ios: 1, android: PixelRatio.get() });
    const lineDashPattern = [8 * scale, 6 * scale];
    expect(outline.props).toMatchObject({ lineDashPattern, strokeWidth: 2.5 });
  });

  it('draws two vertices as a line', () => {
    renderMap({ children: <MapPolygon vertices={TRIANGLE.slice(0, 2)} color="red" /> });

    expect(screen.UNSAFE_getByType(Polyline).props.coordinates).toHaveLength(2);
  });
});
