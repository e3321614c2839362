import { coastal, startChartHarness, viewOf } from '../../support/chartCache';

const [A, B] = [0, 1].map(coastal);

const reach = (harness) => harness.state('chartCache').reach;

test('airplane mode is offline at once, with no toast', async () => {
  const harness = await startChartHarness();
  await harness.look(A);
  expect(reach(harness)).toBe('online');
  await harness.set({ connected: false });
  expect(reach(harness)).toBe('offline');
  await harness.set({ connected: true });
  expect(reach(harness)).toBe('online');
  expect(harness.notices()).toEqual([]);
});

test('Wi-Fi that leads nowhere is offline, until the server answers again', async () => {
  const harness = await startChartHarness();
  harness.server.hangs = true;
  await harness.look(A);
  await harness.wait(6);
  expect(reach(harness)).toBe('offline');
  expect(harness.server.downloads).toEqual([]);

  harness.server.hangs = false;
  await harness.wait(12);
  expect(reach(harness)).toBe('online');
  expect(harness.saved()).toEqual([A]);
});

test('a server that hangs in mid-download is offline, and the download is taken up later', async () => {
  const harness = await startChartHarness();
  harness.server.packMs = 10_000;
  await harness.look(A);
  harness.server.hangs = true;
  await harness.wait(30);
  expect(reach(harness)).toBe('offline');

  harness.server.hangs = false;
  await harness.wait(25);
  expect(harness.saved()).toEqual([A]);
  expect(harness.notices()).toEqual([]);
});

test('a slow download is waited for, and one that never ends makes way for the others', async () => {
  const harness = await startChartHarness();
  harness.server.packMs = 1e9;
  await harness.look(A);
  harness.server.packMs = 400_000;
  await harness.look(B, A);
  await harness.wait(720);
  expect(harness.saved()).toEqual([B]);
  expect(harness.server.downloads).toEqual([A, B, A]);
});

test.each([
  ['refused', 'chart server refused'],
  ['missing', 'no Mapbox token'],
])(
  'a %s token gives one toast, loses nothing and stops nothing else',
  async (chartToken, words) => {
    const harness = await startChartHarness();
    await harness.look(A);
    await harness.set({ chartToken });
    await harness.restart();
    await harness.look(B);
    expect(reach(harness)).toBe(chartToken);
    expect(harness.notices()).toEqual([expect.stringContaining(words)]);

    harness.app.stores.notice.setState({ waiting: [] });
    await harness.set({ connected: false });
    await harness.set({ connected: true });
    await harness.sail(100);
    expect(harness.notices()).toEqual([]);
    expect(harness.saved()).toEqual([A]);
    expect(harness.state('position').live).toBe(true);
  },
);

test('a full disk is reported once, retried ever more slowly, and got over', async () => {
  const harness = await startChartHarness();
  await harness.look(A);
  await harness.set({ diskFull: true });
  await harness.look(B);
  await harness.wait(60);
  expect(harness.state('chartCache').failing).toBe(true);
  expect(harness.notices()).toContainEqual(expect.stringContaining('Charts are not being saved'));
  expect(harness.server.downloads.length).toBeLessThan(8);

  await harness.set({ diskFull: false });
  await harness.wait(60);
  expect(harness.state('chartCache').failing).toBe(false);
  expect(harness.saved()).toEqual([A, B]);
});

test('the server is rarely asked over a saved area, and never from the background', async () => {
  const harness = await startChartHarness();
  await harness.look(A);
  const probe = jest.spyOn(harness.adapters.packs, 'probe');
  for (let s = 0; s < 300; s += 1) {
    harness.services.chartCache.noteView(viewOf(A));
    await harness.wait(1);
  }
  expect(probe).toHaveBeenCalledTimes(2);

  harness.server.hangs = true;
  await harness.look(B, B, B, B);
  expect(reach(harness)).toBe('offline');
  await harness.set({ foreground: false });
  probe.mockClear();
  await harness.wait(300);
  expect(probe).not.toHaveBeenCalled();
});
