import { soundsOf, startPair, trayOf } from '../../support/pairedHarnesses';

test('Disarm shows "Watch ended" with a notification and no siren, then or later', async () => {
  const { boat, watcher, pass, ticket, join } = await startPair();
  const { code } = ticket();
  const sounds = soundsOf(watcher);
  boat.services.anchor.disarm();
  await pass(0);
  expect(trayOf(watcher)).toEqual(['Watch ended']);
  await pass(200);
  expect(trayOf(watcher)).toEqual(['Watch ended']);
  expect(sounds).toEqual([]);
  expect(watcher.outputs).toMatchObject({ keptAlive: false, backgroundGps: 'off' });
  expect(await join(code)).toBe('ended');
});

test('Disarm stops a siren that is ringing on the watcher', async () => {
  const { boat, watcher, lieAt, pass } = await startPair();
  await lieAt(60);
  boat.services.anchor.disarm();
  await pass(0);
  expect(watcher.outputs.sound).toBeNull();
});

describe('joining', () => {
  test('fails with a wrong code', async () => {
    const { join } = await startPair({ joined: false });
    expect(await join('ZZZZZZ')).toBe('unknown-code');
  });

  test('fails without a network, and succeeds once it returns', async () => {
    const { watcher, join } = await startPair({ joined: false });
    await watcher.set({ connected: false });
    expect(await join()).toBe('unreachable');
    expect(watcher.state('watcher').link).toBeNull();
    await watcher.set({ connected: true });
    expect(await join()).toBeNull();
  });

  test('accepts a code as people type it', async () => {
    const { watcher, ticket, join } = await startPair({ joined: false });
    expect(await join(' two-ool ')).toBeNull();
    expect(watcher.state('watcher').link.code).toBe(ticket().code);
  });
});

test("the boat's battery under 20% and not charging warns on both phones, once", async () => {
  const { boat, watcher, pass } = await startPair();
  const sounds = [soundsOf(boat), soundsOf(watcher)];
  await boat.set({ battery: { pct: 12, charging: true } });
  await pass(10);
  await boat.set({ battery: { pct: 20, charging: false } });
  await pass(10);
  expect(sounds).toEqual([[], []]);
  await boat.set({ battery: { pct: 19.6, charging: false } });
  await pass(60);
  expect(sounds).toEqual([['warning'], ['warning']]);
  expect(trayOf(watcher)).toContain('The boat phone’s battery is at 19%');
});

test('a boat that has lost its watch without a Disarm warns the watcher at once', async () => {
  const { boat, watcher } = await startPair();
  boat.adapters.storage.records.set('anchor', '{"version":1,"da');
  await boat.restart();
  expect(watcher.outputs.sound).toBe('warning');
  expect(trayOf(watcher)).toContain('The anchor watch is not armed');
});

test('where only location keeps it awake, a watcher without it holds the screen on', async () => {
  const keepAlive = { needsLocation: true, setRunning: async () => {} };
  const { watcher } = await startPair({ watcher: { adapters: () => ({ keepAlive }) } });
  expect(watcher.outputs).toMatchObject({ awakeTags: [], backgroundGps: 'coarse' });
  await watcher.grant({ location: 'denied' });
  expect(watcher.outputs).toMatchObject({ awakeTags: ['foreground-only'], sound: null });
  await watcher.set({ foreground: false });
  expect(trayOf(watcher)).toContain('Keep Lubberline on screen');
  watcher.services.watcher.stopWatching();
  expect(watcher.outputs.awakeTags).toEqual([]);
});
