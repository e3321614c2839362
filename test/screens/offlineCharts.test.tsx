import '../support/viewLibraries';

import { act, render, screen } from '@testing-library/react-native';

import { AppProvider } from '../../src/components/AppProvider';
import { OfflineBadge } from '../../src/components/organisms/chart/OfflineBadge';
import { UnchartedAreas } from '../../src/components/organisms/chart/UnchartedAreas';
import { viewportOf } from '../../src/domain/chart/camera';
import { DownloadButton } from '../../src/screens/chart/offline/DownloadButton';
import { DownloadedAreas } from '../../src/screens/chart/offline/DownloadedAreas';
import { createCellView, getCoastalCell, startChartHarness } from '../support/chartCache';
import { BAY, settle } from '../support/harness';

const [A, B] = [0, 1].map(getCoastalCell);

const renderInApp = (harness, element) =>
  render(<AppProvider app={harness.app}>{element}</AppProvider>);

const renderButton = (harness) => renderInApp(harness, <DownloadButton view={createCellView(A)} />);

const hasTick = () => screen.UNSAFE_queryAllByProps({ name: 'check-circle-outline' }).length > 0;

/** Returns the props of each source that the engine is given at `zoom`, by id. */
function renderUnchartedSources(harness, zoom) {
  const Source = jest.fn(() => null);
  const view = viewportOf({ center: BAY, zoom, bearingDeg: 0 }, { width: 360, height: 520 });
  renderInApp(
    harness,
    <>
      <UnchartedAreas Source={Source} view={view} />
      <OfflineBadge />
    </>,
  );
  return Object.fromEntries(Source.mock.calls.map(([props]) => [props.id, props]));
}

test('the download button shows the tile count, the size and a tick for a saved view', async () => {
  const harness = await startChartHarness();
  await harness.viewCells(A);
  renderButton(harness);
  expect(screen.getByRole('button')).toHaveTextContent(/Download.*85 tiles · 1 MB/);
  expect(hasTick()).toBe(true);
});

test.each([true, false])(
  'with no token and connected=%s, saved packs get no tick',
  async (connected) => {
    const harness = await startChartHarness();
    await harness.viewCells(A);
    await harness.set({ chartToken: 'missing', connected });
    await harness.restart();
    await harness.viewCells(A);
    renderButton(harness);
    expect(screen.getByRole('button')).toHaveAccessibleName(/No chart can be shown/);
    expect(hasTick()).toBe(false);
  },
);

test('a stopped download shows its percentage instead of a tick', async () => {
  const harness = await startChartHarness();
  await harness.viewCells(A);
  harness.services.chartCache.pinArea(createCellView(A));
  harness.services.chartCache.pausePin(harness.state('chartCache').pins[0].id);
  await settle();
  renderButton(harness);
  expect(screen.getByText('Stopped 33%')).toBeOnTheScreen();
  expect(hasTick()).toBe(false);
});

test('the download button shows that automatic saving is paused', async () => {
  const harness = await startChartHarness({ conditions: { metered: true } });
  harness.server.packBytes = 100e6;
  await harness.viewCells(B, A);
  renderButton(harness);
  expect(screen.getByRole('button')).toHaveAccessibleName(/^Saving paused.*This view is not saved/);
});

test('a download on a metered connection says that it uses mobile data', async () => {
  const harness = await startChartHarness({ conditions: { metered: true } });
  harness.services.chartCache.pinArea(createCellView(A));
  await settle();
  renderInApp(harness, <DownloadedAreas />);
  expect(screen.getByText('This download uses mobile data.')).toBeOnTheScreen();
});

test('failing tiles give hatching and the badge', async () => {
  const harness = await startChartHarness();
  await harness.viewCells(A);
  await harness.set({ tileFault: '503' });
  await harness.viewCells(B);
  expect(renderUnchartedSources(harness, 12).uncharted.data.features).toHaveLength(4);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test.each([10, 5])(
  'offline at zoom %d, two adjacent saved cells share one outline',
  async (zoom) => {
    const harness = await startChartHarness();
    await harness.viewCells(A, B);
    await harness.set({ connected: false });
    expect(renderUnchartedSources(harness, zoom)['overlay-saved-areas'].data.features).toHaveLength(
      6,
    );
  },
);

test('an area that still draws when zoomed out has no outline', async () => {
  const harness = await startChartHarness();
  harness.services.chartCache.pinArea(createCellView(A));
  await harness.wait(5);
  await harness.set({ connected: false });
  expect(Object.keys(renderUnchartedSources(harness, 10))).toEqual(['uncharted']);
});

test('hanging tiles are hatched under the water within 2 s, before the badge shows', async () => {
  const harness = await startChartHarness();
  await harness.viewCells(A);
  await harness.set({ tileFault: 'hang' });
  harness.services.chartCache.reportView(createCellView(B));
  await harness.wait(2);
  const { uncharted } = renderUnchartedSources(harness, 12);
  expect(uncharted.data.features).toHaveLength(4);
  expect(uncharted.belowLayerId).toBe('ceiling-land');
  expect(screen.queryByText('Offline')).toBeNull();
});

describe('after a restart, with no chart opened', () => {
  async function restartWithPin(waitS, conditions = {}) {
    const harness = await startChartHarness();
    harness.services.chartCache.pinArea(createCellView(A));
    await harness.wait(waitS);
    await harness.set(conditions);
    await harness.restart();
    return harness;
  }

  test('an interrupted download does not claim to run while offline', async () => {
    const harness = await restartWithPin(1, { connected: false });
    renderInApp(harness, <DownloadedAreas />);
    await act(settle);
    expect(screen.getByText(/^Waiting for a connection/)).toBeOnTheScreen();
  });

  test('an interrupted download resumes as soon as it is listed', async () => {
    const harness = await restartWithPin(1);
    renderInApp(harness, <DownloadedAreas />);
    await act(() => harness.wait(6));
    expect(screen.getByText(/^Saved today/)).toBeOnTheScreen();
  });

  test('an area whose packs the phone has lost is not listed as saved', async () => {
    const harness = await restartWithPin(6, { connected: false });
    harness.adapters.packs.stored.clear();
    renderInApp(harness, <DownloadedAreas />);
    await act(settle);
    expect(screen.getByText(/^Waiting for a connection: 0%/)).toBeOnTheScreen();
  });
});
