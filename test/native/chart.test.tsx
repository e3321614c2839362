// The library's own JavaScript runs here, over the native modules that it supplies for Jest.
import '@rnmapbox/maps/setup-jest';

import * as mapbox from '@rnmapbox/maps';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { ChartView } from '../../src/components/organisms/chart/ChartView';
import { useBoatOverlay } from '../../src/components/organisms/chart/overlays/useBoatOverlay';
import { useMobOverlay } from '../../src/components/organisms/chart/overlays/useMobOverlay';
import { pointFeature } from '../../src/domain/chart/features';
import { AppProvider } from '../../src/components/AppProvider';
import { createNativeChart } from '../../src/native/chart';
import { BAY, settle, startHarness } from '../support/harness';

const { RNMBXModule } = NativeModules;
// Both phones have this event, but the library's modules for Jest leave it out.
RNMBXModule.EventTypes.CameraChanged = 'CameraChanged';

const ACCOUNT = { mapboxToken: 'token', seamarkTileset: 'operator.seamarks' };
const CAMERA = { center: BAY, zoom: 13, bearingDeg: 0 };
const LAYOUT = { nativeEvent: { layout: { width: 400, height: 600 } } };

function Chart(props) {
  return (
    <ChartView
      label="Chart"
      camera={CAMERA}
      overlays={[useMobOverlay(), useBoatOverlay()]}
      {...props}
    />
  );
}

const cameraAt = (center, zoom) => ({
  properties: { center, zoom, heading: 0 },
  gestures: { isGestureActive: false },
});
const mapView = () => screen.UNSAFE_queryByType(mapbox.MapView);
const source = (id) =>
  screen.UNSAFE_getAllByType(mapbox.ShapeSource).find((it) => it.props.id === id);

async function openChart(account = ACCOUNT, props = {}) {
  const harness = await startHarness({ adapters: () => ({ chart: createNativeChart(account) }) });
  await harness.sail(3);
  const wrapper = ({ children }) => <AppProvider app={harness.app}>{children}</AppProvider>;
  render(<Chart {...props} />, { wrapper });
  fireEvent(screen.root, 'layout', LAYOUT);
  await act(settle);
  if (mapView()) {
    fireEvent(mapView().children[0], 'layout', LAYOUT);
    act(() => mapView().props.onCameraChanged(cameraAt([0, 0], 0)));
    await act(async () => mapView().props.onDidFinishLoadingStyle());
  }
  return harness;
}

test('without a token Mapbox is never touched, and the boat is still plotted', async () => {
  await openChart({ ...ACCOUNT, mapboxToken: '' });
  expect(mapView()).toBeNull();
  expect(RNMBXModule.setAccessToken).not.toHaveBeenCalled();
  expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
  const hulls = screen
    .getByTestId('plotting-sheet')
    .findAll(({ props }) => /rotate\(90\)/.test(props.transform));
  expect(hulls).not.toHaveLength(0);
});

test('nothing loads before first use, and telemetry is turned off only once the token is set', async () => {
  let tokenIsSet;
  RNMBXModule.setAccessToken.mockReturnValue(new Promise((resolve) => (tokenIsSet = resolve)));
  const port = createNativeChart(ACCOUNT);
  await settle();
  expect(RNMBXModule.setAccessToken).not.toHaveBeenCalled();

  const loading = Promise.all([port.load(), port.load()]);
  await settle();
  expect(RNMBXModule.setAccessToken.mock.calls).toEqual([['token']]);
  expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
  tokenIsSet();
  await loading;
  expect(RNMBXModule.setTelemetryEnabled.mock.calls).toEqual([[false]]);
});

test('the map is flat, credited and capturable, and reads only from Mapbox', async () => {
  await openChart();
  const { styleJSON, ...props } = mapView().props;
  expect(props).toMatchObject({
    surfaceView: false,
    projection: 'mercator',
    logoEnabled: true,
    attributionEnabled: true,
    scaleBarEnabled: false,
    rotateEnabled: false,
    pitchEnabled: false,
  });
  expect(props.onMapLoadingError).toBeUndefined();
  expect(screen.root.props.collapsable).toBe(false);
  expect(screen.getByText('© Mapbox © OpenStreetMap')).toBeOnTheScreen();
  expect(screen.queryByTestId('plotting-sheet')).toBeNull();
  expect(styleJSON.match(/\w+:\/\/[^",]+/g)).toEqual([
    'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    'mapbox://mapbox.mapbox-streets-v8',
    'mapbox://operator.seamarks',
  ]);
  expect(screen.UNSAFE_getByType(mapbox.Images).props.images.boat).toEqual({
    url: expect.stringMatching(/^data:image\/png;base64,/),
    scale: 2,
    sdf: true,
  });
});

test('a boat update sends the boat’s shape and nothing else', async () => {
  const harness = await openChart();
  const { MapView, Images, ShapeSource, FillLayer, LineLayer, CircleLayer, SymbolLayer } = mapbox;
  const sent = () =>
    [Images, ShapeSource, FillLayer, LineLayer, CircleLayer, SymbolLayer]
      .flatMap((type) => screen.UNSAFE_getAllByType(type))
      .map(({ children: [nativeView] }) => nativeView.props);
  const [before, { styleJSON }] = [sent(), mapView().props];
  await act(() => harness.sail(1));
  expect(
    sent()
      .filter((props) => !before.includes(props))
      .map(({ id }) => id),
  ).toEqual(['overlay-boat']);
  expect(screen.UNSAFE_getByType(MapView).props.styleJSON).toBe(styleJSON);
  expect(source('overlay-boat').props.shape.features.at(-1).geometry.coordinates).toEqual([
    harness.at.lon,
    harness.at.lat,
  ]);
  expect(source('overlay-boat').findAllByType(SymbolLayer)[0].props).toMatchObject({
    sourceID: 'overlay-boat',
    belowLayerID: 'ceiling-boat',
    style: { iconImage: 'boat', iconRotationAlignment: 'map' },
  });
});

test('a chart that follows the boat and never idles still has its views saved', async () => {
  const onView = jest.fn();
  const harness = await openChart(ACCOUNT, { onView });
  const reportView = jest.spyOn(harness.services.chartCache, 'reportView');
  expect(onView.mock.calls).toMatchObject([[CAMERA, false]]);
  act(() => mapView().props.onCameraChanged(cameraAt([-179.99, -16.8], 12)));
  await waitFor(() => expect(reportView).toHaveBeenCalled());
  expect(reportView.mock.lastCall[0]).toMatchObject({
    west: expect.closeTo(179.976),
    east: expect.closeTo(180.044),
    zoom: 12,
  });
  expect(onView).toHaveBeenLastCalledWith(expect.objectContaining({ zoom: 12 }), false);
});

test('the camera takes longitude first, and eases rather than flies', async () => {
  await openChart();
  const camera = screen.UNSAFE_getAllByProps({ minZoomLevel: 2, maxZoomLevel: 20 })[0];
  expect(camera.props.defaultSettings).toEqual({
    centerCoordinate: [BAY.lon, BAY.lat],
    zoomLevel: 13,
    heading: 0,
  });
  const setCamera = jest.spyOn(camera.props.ref.current, 'setCamera');
  screen.rerender(<Chart camera={{ center: BAY, zoom: 14, bearingDeg: 90 }} />);
  expect(setCamera.mock.calls).toEqual([
    [
      {
        centerCoordinate: [BAY.lon, BAY.lat],
        zoomLevel: 14,
        heading: 90,
        animationMode: 'easeTo',
        animationDuration: 300,
      },
    ],
  ]);
});

test('a tap asks for the marks in a box given as top, left, bottom, right', async () => {
  const onPress = jest.fn();
  await openChart(ACCOUNT, { onPress });
  const rock = { kind: 'rock', type: 'rock', symbol: 'rock', minZoom: 9 };
  const query = jest
    .spyOn(mapView().instance, 'queryRenderedFeaturesInRect')
    .mockResolvedValue({ features: [pointFeature(BAY, rock)] });
  await act(async () =>
    mapView().props.onPress({ properties: { screenPointX: 200, screenPointY: 310 } }),
  );
  expect(query).toHaveBeenCalledWith(
    [295, 185, 325, 215],
    [],
    expect.arrayContaining(['seamark-body', 'seamark-sign', 'zone-cable', 'sector-arc']),
  );
  expect(onPress).toHaveBeenCalledWith({ position: BAY, mark: rock }, expect.anything());
});
