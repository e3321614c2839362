import { coastal, startChartRig, viewOf } from '../../support/chartCache';

const [A, B] = [0, 1].map(coastal);

const reach = (rig) => rig.state('chartCache').reach;

test('airplane mode is offline at once, with no toast', async () => {
  const rig = await startChartRig();
  await rig.look(A);
  expect(reach(rig)).toBe('online');
  await rig.set({ connected: false });
  expect(reach(rig)).toBe('offline');
  await rig.set({ connected: true });
  expect(reach(rig)).toBe('online');
  expect(rig.notices()).toEqual([]);
});

test('Wi-Fi that leads nowhere is offline, until the server answers again', async () => {
  const rig = await startChartRig();
  rig.server.hangs = true;
  await rig.look(A);
  await rig.wait(6);
  expect(reach(rig)).toBe('offline');
  expect(rig.server.downloads).toEqual([]);

  rig.server.hangs = false;
  await rig.wait(12);
  expect(reach(rig)).toBe('online');
  expect(rig.saved()).toEqual([A]);
});

test('a server that hangs in mid-download is offline, and the download is taken up later', async () => {
  const rig = await startChartRig();
  rig.server.packMs = 10_000;
  await rig.look(A);
  rig.server.hangs = true;
  await rig.wait(30);
  expect(reach(rig)).toBe('offline');

  rig.server.hangs = false;
  await rig.wait(25);
  expect(rig.saved()).toEqual([A]);
  expect(rig.notices()).toEqual([]);
});

test('a slow download is waited for, and one that never ends makes way for the others', async () => {
  const rig = await startChartRig();
  rig.server.packMs = 1e9;
  await rig.look(A);
  rig.server.packMs = 400_000;
  await rig.look(B, A);
  await rig.wait(720);
  expect(rig.saved()).toEqual([B]);
  expect(rig.server.downloads).toEqual([A, B, A]);
});

test.each([
  ['refused', 'Mapbox refused'],
  ['missing', 'no Mapbox access token'],
])(
  'a %s token gives one toast, loses nothing and stops nothing else',
  async (chartToken, words) => {
    const rig = await startChartRig();
    await rig.look(A);
    await rig.set({ chartToken });
    await rig.restart();
    await rig.look(B);
    expect(reach(rig)).toBe(chartToken);
    expect(rig.notices()).toEqual([expect.stringContaining(words)]);

    rig.app.stores.notice.setState({ waiting: [] });
    await rig.set({ connected: false });
    await rig.set({ connected: true });
    await rig.sail(100);
    expect(rig.notices()).toEqual([]);
    expect(rig.saved()).toEqual([A]);
    expect(rig.state('position').live).toBe(true);
  },
);

test('a full disk is reported once, retried ever more slowly, and got over', async () => {
  const rig = await startChartRig();
  await rig.look(A);
  await rig.set({ diskFull: true });
  await rig.look(B);
  await rig.wait(60);
  expect(rig.state('chartCache').failing).toBe(true);
  expect(rig.notices()).toContainEqual(expect.stringContaining('Charts are not being saved'));
  expect(rig.server.downloads.length).toBeLessThan(8);

  await rig.set({ diskFull: false });
  await rig.wait(60);
  expect(rig.state('chartCache').failing).toBe(false);
  expect(rig.saved()).toEqual([A, B]);
});

test('the server is rarely asked over a saved area, and never from the background', async () => {
  const rig = await startChartRig();
  await rig.look(A);
  const probe = jest.spyOn(rig.adapters.packs, 'probe');
  for (let s = 0; s < 300; s += 1) {
    rig.services.chartCache.noteView(viewOf(A));
    await rig.wait(1);
  }
  expect(probe).toHaveBeenCalledTimes(2);

  rig.server.hangs = true;
  await rig.look(B, B, B, B);
  expect(reach(rig)).toBe('offline');
  await rig.set({ foreground: false });
  probe.mockClear();
  await rig.wait(300);
  expect(probe).not.toHaveBeenCalled();
});
