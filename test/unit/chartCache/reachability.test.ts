import { getCoastalCell, startChartHarness, createCellView } from '../../support/chartCache';

const [A, B] = [0, 1].map(getCoastalCell);

const getReachability = (harness) => harness.state('chartCache').reachability;

test('airplane mode is offline at once, with no toast', async () => {
  const harness = await startChartHarness();
  await harness.viewCells(A);
  expect(getReachability(harness)).toBe('online');
  await harness.set({ connected: false });
  expect(getReachability(harness)).toBe('offline');
  await harness.set({ connected: true });
  expect(getReachability(harness)).toBe('online');
  expect(harness.notices()).toEqual([]);
});

test('Wi-Fi without internet access is offline, until the server answers again', async () => {
  const harness = await startChartHarness();
  await harness.set({ tileFault: 'hang' });
  await harness.viewCells(A);
  await harness.wait(6);
  expect(getReachability(harness)).toBe('offline');
  expect(harness.server.downloads).toEqual([]);

  await harness.set({ tileFault: 'none' });
  await harness.wait(12);
  expect(getReachability(harness)).toBe('online');
  expect(harness.getSavedCells()).toEqual([A]);
});

test('a server that hangs in mid-download is offline, and the download is taken up later', async () => {
  const harness = await startChartHarness();
  harness.server.packMs = 10_000;
  await harness.viewCells(A);
  await harness.set({ tileFault: 'hang' });
  await harness.wait(30);
  expect(getReachability(harness)).toBe('offline');

  await harness.set({ tileFault: 'none' });
  await harness.wait(25);
  expect(harness.getSavedCells()).toEqual([A]);
  expect(harness.notices()).toEqual([]);
});

test('a slow download is waited for, and one that never ends makes way for the others', async () => {
  const harness = await startChartHarness();
  harness.server.packMs = 1e9;
  await harness.viewCells(A);
  harness.server.packMs = 400_000;
  await harness.viewCells(B, A);
  await harness.wait(720);
  expect(harness.getSavedCells()).toEqual([B]);
  expect(harness.server.downloads).toEqual([A, B, A]);
});

test.each([
  ['refused', 'chart server refused'],
  ['missing', 'no Mapbox token'],
])(
  'a %s token gives one toast, loses nothing and stops nothing else',
  async (chartToken, expectedText) => {
    const harness = await startChartHarness();
    await harness.viewCells(A);
    await harness.set({ chartToken });
    await harness.restart();
    await harness.viewCells(B);
    expect(getReachability(harness)).toBe(chartToken);
    expect(harness.notices()).toEqual([expect.stringContaining(expectedText)]);

    harness.app.stores.notice.setState({ waiting: [] });
    await harness.set({ connected: false });
    await harness.set({ connected: true });
    await harness.sail(100);
    expect(harness.notices()).toEqual([]);
    expect(harness.getSavedCells()).toEqual([A]);
    expect(harness.state('position').live).toBe(true);
  },
);

test('a full disk is reported once, and retried with backoff until it has space', async () => {
  const harness = await startChartHarness();
  await harness.viewCells(A);
  await harness.set({ diskFull: true });
  await harness.viewCells(B);
  await harness.wait(60);
  expect(harness.state('chartCache').failureCode).toBe('other');
  expect(harness.notices()).toContainEqual(expect.stringContaining('Charts are not being saved'));
  expect(harness.server.downloads.length).toBeLessThan(8);

  await harness.set({ diskFull: false });
  await harness.wait(60);
  expect(harness.state('chartCache').failureCode).toBeNull();
  expect(harness.getSavedCells()).toEqual([A, B]);
});

test('the server is rarely asked over a saved area, and never from the background', async () => {
  const harness = await startChartHarness();
  await harness.viewCells(A);
  const probe = jest.spyOn(harness.adapters.packs, 'probe');
  for (let s = 0; s < 300; s += 1) {
    harness.services.chartCache.reportView(createCellView(A));
    await harness.wait(1);
  }
  expect(probe).toHaveBeenCalledTimes(2);

  await harness.set({ tileFault: 'hang' });
  await harness.viewCells(B, B, B, B);
  expect(getReachability(harness)).toBe('offline');
  await harness.set({ foreground: false });
  probe.mockClear();
  await harness.wait(300);
  expect(probe).not.toHaveBeenCalled();
});

test.each(['503', '429', 'hang'])(
  'tiles that start to fail with %s are offline within 9 s, with no toast',
  async (tileFault) => {
    const harness = await startChartHarness();
    await harness.viewCells(A);
    await harness.set({ tileFault });
    harness.services.chartCache.reportView(createCellView(B));
    await harness.wait(9);
    expect(getReachability(harness)).toBe('offline');
    await harness.wait(60);
    expect(harness.notices()).toEqual([]);
  },
);
