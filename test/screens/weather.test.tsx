import '../support/viewLibraries';

import { PortalProvider } from '@gorhom/portal';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppProvider } from '../../src/components/AppProvider';
import { Pills } from '../../src/components/molecules/Pills';
import { viewportOf } from '../../src/domain/chart/camera';
import { destination } from '../../src/domain/geodesy';
import { M_PER_NM } from '../../src/domain/units';
import { HOUR_MS } from '../../src/domain/weather/frame';
import { NightAheadRow } from '../../src/screens/anchor/night/NightAheadRow';
import { ChartControlsLayer } from '../../src/screens/chart/ChartControlsLayer';
import { buildShadingFeatures } from '../../src/screens/chart/weather/features';
import { ForecastCard } from '../../src/screens/chart/weather/ForecastCard';
import { WeatherPanel } from '../../src/screens/chart/weather/WeatherPanel';
import { BAY, settle, startHarness } from '../support/harness';
import { simulateOutdatedTimeZone } from '../support/timeZone';

jest.mock('expo-router', () => ({ router: {}, usePathname: () => '/chart' }));

const SMALL_CHART = { width: 360, height: 520 };
const UNCOVERED = { lat: 47.5, lon: -3 };
const UNAVAILABLE = 'Weather not available for this area';

let harness;
let requestGrid;

beforeEach(async () => {
  harness = await startHarness();
  await harness.sail(1);
  requestGrid = jest.spyOn(harness.adapters.weather, 'grid');
});

const advanceTime = () => act(() => settle().then(() => harness.sail(1)));
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const createViewport = (center = BAY, zoom = 13) =>
  viewportOf({ center, zoom, bearingDeg: 0 }, SMALL_CHART);

async function renderView(children) {
  render(
    <AppProvider app={harness.app}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <PortalProvider>{children}</PortalProvider>
      </SafeAreaInsetsContext>
    </AppProvider>,
  );
  await advanceTime();
}

async function moveChart(center, zoom?) {
  act(() => harness.services.weather.setViewport(createViewport(center, zoom)));
  await advanceTime();
}

async function renderChartView(children, { layer = 'wind', zoom = 13 } = {}) {
  const { weather } = harness.services;
  weather.chooseLayer(layer);
  weather.keepCurrent();
  weather.setViewport(createViewport(BAY, zoom));
  await renderView(children);
}

async function skipHours(hourCount) {
  harness.clock.setWall(harness.clock.nowMs() + hourCount * HOUR_MS);
  await advanceTime();
}

/** Applies `getChanges(step)` to every step of the relay's responses. */
function modifySteps(getChanges) {
  requestGrid.mockRestore();
  const { grid } = harness.adapters.weather;
  harness.adapters.weather.grid = async (...args) => {
    const { area, steps } = await grid(...args);
    return { area, steps: steps.map((step) => ({ ...step, ...getChanges(step) })) };
  };
}

describe('forecast table', () => {
  async function openBoatTable() {
    await renderChartView([<ForecastCard key="card" />, <WeatherPanel key="panel" />]);
    pressButton('Table');
    await advanceTime();
  }

  test('opens for the boat with no new request', async () => {
    await openBoatTable();
    expect(screen.getByText('At the boat')).toBeOnTheScreen();
    expect(requestGrid).toHaveBeenCalledTimes(1);
  });

  test('a tap on a column moves the slider', async () => {
    await openBoatTable();
    fireEvent.press(screen.getAllByTestId('forecast-column')[2]);
    expect(harness.state('weather').chosenMs).toBe(Date.UTC(2026, 5, 21));
  });

  test('gives true directions while headings are magnetic', async () => {
    harness.app.stores.settings.setState({ headingRef: 'magnetic' });
    modifySteps(({ eastwardKn }) => ({
      eastwardKn: eastwardKn.map((_, index) => (index === 0 ? 100 : 0)),
      northwardKn: eastwardKn.map(() => 0),
    }));
    await openBoatTable();
    expect(screen.getByLabelText(/Now.*From 270°T/)).toBeOnTheScreen();
  });

  test('says that it is loading while the chart shows a forecast for another place', async () => {
    const { weather } = harness.services;
    weather.setViewport(createViewport({ lat: 42.3, lon: -70.6 }));
    weather.chooseLayer('wind');
    weather.keepCurrent();
    await renderView(<ForecastCard />);
    act(() => weather.selectPoint('boat'));
    expect(screen.getByText('Loading the forecast')).toBeOnTheScreen();
  });

  test('gives the age of an outdated model run for a tapped point', async () => {
    modifySteps(() => ({ issuedAt: new Date(harness.clock.nowMs() - 30 * HOUR_MS).toISOString() }));
    await renderChartView(<ForecastCard />);
    act(() => harness.services.weather.selectPoint(BAY));
    expect(screen.getByText('Issued 30 h ago')).toBeOnTheScreen();
  });

  test('says how far a tapped point is from the boat', async () => {
    await renderChartView(<ForecastCard />);
    const point = destination(harness.state('position').fix, 270, 50 * M_PER_NM);
    act(() => harness.services.weather.selectPoint(point));
    expect(screen.getByText(/^50\.0+ nm W of the boat$/)).toBeOnTheScreen();
  });
});

describe('weather panel', () => {
  test('the picker renders no text outside a Text, which a phone rejects', async () => {
    await renderChartView(<WeatherPanel />);
    act(() => harness.services.weather.togglePicker());
    expect(screen.UNSAFE_getByType(ScrollView).props.children).toMatchObject({ type: Pills });
  });

  test('names the zone of its times while the engine keeps a former one', async () => {
    const toLocaleTimeString = simulateOutdatedTimeZone();
    await renderChartView(<WeatherPanel />);
    toLocaleTimeString.mockRestore();
    expect(screen.getByText(/^Times are still in UTC/)).toBeOnTheScreen();
  });

  test('day names follow a change of language', async () => {
    await renderChartView(<WeatherPanel />);
    const layoutEvent = { nativeEvent: { layout: { width: 300, height: 20 } } };
    const options = { includeHiddenElements: true };
    fireEvent(screen.getByTestId('day-scale', options), 'layout', layoutEvent);
    act(() => harness.services.settings.change({ language: 'it' }));
    expect(screen.getByText('dom', options)).toBeOnTheScreen();
  });

  test('the step buttons move the time by one hour', async () => {
    await renderChartView(<WeatherPanel />);
    ['later', 'later', 'earlier'].forEach((direction) => pressButton(`One hour ${direction}`));
    expect(harness.state('weather').chosenMs).toBe(Date.UTC(2026, 5, 20, 19));
  });

  test.each([4, 13])("the legend has the water's colours at zoom %d", async (zoom) => {
    await renderChartView(<WeatherPanel />, { zoom });
    const { inView, canvas } = harness.state('weather');
    const scene = {
      layer: 'wind',
      forecast: inView.forecast,
      canvas,
      timeMs: harness.clock.nowMs(),
    };
    const waterColors = buildShadingFeatures(scene, 'day').map(
      ({ properties }) => properties.shade,
    );
    const legendColors = screen
      .getAllByTestId('legend-band')
      .map(({ props }) => props.style.backgroundColor);
    expect(waterColors).not.toEqual([]);
    expect(legendColors).toEqual(expect.arrayContaining(waterColors));
  });

  test('says when the forecast has no temperature', async () => {
    modifySteps(({ tempC }) => ({ tempC: tempC.map(() => null) }));
    await renderChartView(<WeatherPanel />, { layer: 'temperature' });
    expect(screen.getByText('No temperature in this forecast')).toBeOnTheScreen();
  });

  test('marks an ocean grid at harbour zoom until a finer one arrives', async () => {
    await renderChartView(<WeatherPanel />, { zoom: 3 });
    await act(() => harness.set({ connected: false }));
    await moveChart(BAY, 13);
    expect(screen.getByText(/^Low detail/)).toBeOnTheScreen();
    await act(() => harness.set({ connected: true }));
    await advanceTime();
    expect(screen.queryByText(/^Low detail/)).toBeNull();
  });

  test.each([
    ['a tap on the water', ({ weather }) => weather.selectPoint(BAY)],
    ['a long press', ({ chart }) => chart.pick({ position: BAY, mark: null })],
  ])('a small phone says that weather is not available after %s', async (_, openCard) => {
    await renderChartView(<ChartControlsLayer view={createViewport()} isCardAtTop={false} />);
    act(() => openCard(harness.services));
    await moveChart(UNCOVERED);
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
  });
});

describe('night-ahead line', () => {
  test('gives wind and tide from one request for a grid cell', async () => {
    await renderView(<NightAheadRow />);
    expect(
      screen.getByText(/^Wind [^(]+ kn[^(]* · tide \w+ \d\.\d m by \d\d:\d\d$/),
    ).toBeOnTheScreen();
    expect(requestGrid.mock.calls.map(([area]) => area)).toEqual([
      { south: 36, west: -124, stepDeg: 0.25, rows: 13, cols: 13 },
    ]);
  });

  test('an open forecast table follows a change of time zone within a second', async () => {
    await renderView(<NightAheadRow />);
    pressButton(/^The night ahead/);
    await act(settle);
    const spies = [
      jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-345),
      jest.spyOn(Date.prototype, 'getMinutes').mockReturnValue(45),
    ];
    await advanceTime();
    spies.forEach((spy) => spy.mockRestore());
    expect(screen.queryAllByLabelText(/^\w+ \d\d:00,/)).toHaveLength(0);
    expect(screen.getAllByLabelText(/^\w+ \d\d:45,/).length).toBeGreaterThan(0);
  });

  test('opens the forecast table and the tides', async () => {
    await renderView(<NightAheadRow />);
    pressButton(/^The night ahead/);
    await act(settle);
    expect(screen.getByLabelText(/Now.*Wind \d+ kn/)).toBeOnTheScreen();
    expect(screen.getAllByTestId('tide-day')).toHaveLength(7);
  });

  test('names the zone of its times while the engine keeps a former one', async () => {
    const toLocaleTimeString = simulateOutdatedTimeZone();
    await renderView(<NightAheadRow />);
    toLocaleTimeString.mockRestore();
    expect(screen.getByText(/by \d\d:\d\d \(UTC[^)]*\)$/)).toBeOnTheScreen();
  });

  test('gives only the tide with no forecast', async () => {
    await harness.set({ connected: false });
    await renderView(<NightAheadRow />);
    expect(screen.getByText(/^Tide (falls|rises)/)).toBeOnTheScreen();
  });

  test('marks an expired forecast with its age', async () => {
    await renderView(<NightAheadRow />);
    await act(() => harness.set({ connected: false }));
    await skipHours(4);
    expect(screen.getByText(/\(old forecast from 4 h ago\)/)).toBeOnTheScreen();
  });

  test('marks an old model run that was fetched just now', async () => {
    modifySteps(() => ({ issuedAt: new Date(harness.clock.nowMs() - 30 * HOUR_MS).toISOString() }));
    await renderView(<NightAheadRow />);
    expect(screen.getByText(/\(old forecast from 30 h ago\)/)).toBeOnTheScreen();
  });

  test.each([
    ['in the background', () => act(() => harness.set({ foreground: false }))],
    ['after its screen has closed', () => screen.unmount()],
  ])('makes no request %s', async (_, leaveScreen) => {
    await renderView(<NightAheadRow />);
    await leaveScreen();
    await skipHours(4);
    expect(requestGrid).toHaveBeenCalledTimes(1);
  });
});
