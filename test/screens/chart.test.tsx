import '../support/viewLibraries';

import { act, render, screen } from '@testing-library/react-native';

import { madeUpRun } from '../../dev/weather/madeUpForecast';
import { gridAnswer } from '../../server/weather/answers';
import { viewportOf } from '../../src/domain/chart/camera';
import { HOUR_MS } from '../../src/domain/weather/frame';
import { AppProvider } from '../../src/components/AppProvider';
import { formatMarkDetails } from '../../src/presentation/seamarks';
import { WeatherPanel } from '../../src/screens/chart/weather/WeatherPanel';
import { BAY, settle, startHarness } from '../support/harness';

/** Returns a forecast whose values are all missing from `endMs` onward. */
function createTruncatedForecast(endMs) {
  const forecast = madeUpRun();
  return {
    ...forecast,
    read(positions, timeMs) {
      const reading = forecast.read(positions, timeMs);
      if (timeMs >= endMs) Object.values(reading.frame).forEach((values) => values.fill(NaN));
      return reading;
    },
  };
}

test('the time controls stay available when the chosen hour has no coverage', async () => {
  const harness = await startHarness();
  const { weather } = harness.services;
  const endMs = harness.clock.nowMs() + 24 * HOUR_MS;
  harness.adapters.weather.grid = (area, fromMs) =>
    gridAnswer(createTruncatedForecast(endMs), area, fromMs, harness.clock.yieldToEventLoop);
  weather.chooseLayer('wind');
  weather.keepCurrent();
  weather.setViewport(
    viewportOf({ center: BAY, zoom: 12, bearingDeg: 0 }, { width: 390, height: 700 }),
  );
  await settle();
  await harness.wait(1);
  render(
    <AppProvider app={harness.app}>
      <WeatherPanel />
    </AppProvider>,
  );

  act(() => harness.app.stores.weather.setState({ chosenMs: endMs + 6 * HOUR_MS }));

  expect(screen.getByText('Weather not available for this area')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Now' })).toBeOnTheScreen();
});

test('a lateral mark lists a category that has no translation among its details', () => {
  const mark = { kind: 'lateral', type: 'buoy_lateral', category: 'channel_left_bank' };
  expect(formatMarkDetails(mark, 'm')).toEqual(['Channel left bank']);
});
