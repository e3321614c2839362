import { portsFrom, urlOf } from '../../../dev/serve/addresses';
import { destination } from '../../../src/domain/geodesy';
import { createRelayClient } from '../../../src/services/relayClient';
import { expect } from '../../e2e/support';
import type { ScreenState } from '../catalogue';

const ANCHOR = { lat: 37.8655, lon: -122.4755 };
const options = { path: '/anchor', boat: { ...destination(ANCHOR, 250, 420), speedKn: 0 } };

const waitForText = ({ page }, text) => page.getByText(text).first().waitFor();
const chooseWatcher = ({ page }) => page.getByRole('radio', { name: 'Watcher' }).click();

async function openPairing(device, text) {
  await device.press(/^Pair watcher/);
  await waitForText(device, text);
}

/** Pairs the device with a scripted boat, whose seventh message has the fields of `lastFields`. */
async function watchBoat(device, lastFields = {}) {
  const relay = createRelayClient(urlOf(portsFrom(Number(new URL(device.page.url()).port)).relay));
  const credentials = (await relay.open()).value;
  const sendMessage = (seq, fields = {}) =>
    relay.send(credentials, {
      pos: { ...destination(ANCHOR, 20 + 14 * seq, 26 + (seq % 3)), accM: 4 },
      anchor: ANCHOR,
      radius: 40,
      state: lastFields.state === 'idle' ? 'idle' : 'armed',
      batteryPct: 86,
      charging: true,
      sentAt: seq,
      seq,
      ...fields,
    });

  await sendMessage(0);
  await chooseWatcher(device);
  await device.run(({ app }, code) => app.services.watcher.startWatching(code), credentials.code);
  for (let seq = 1; seq <= 6; seq += 1) {
    await sendMessage(seq, seq === 6 ? lastFields : {});
    await expect
      .poll(async () => (await device.state('watcher')).remoteWatch.message.seq)
      .toBe(seq);
    await device.advance(5);
  }
  return () => relay.end(credentials);
}

export const states: ScreenState[] = [
  { name: 'code', options, reach: (device) => openPairing(device, 'No watcher yet') },
  {
    name: 'code revealed full-colour',
    options: { ...options, settings: { theme: 'red' } },
    async reach(device) {
      await openPairing(device, 'It is bright white');
      await device.press(/^Show QR code/);
    },
  },
  {
    name: 'no code',
    options: { ...options, set: { connected: false } },
    reach: (device) => openPairing(device, 'Could not get a code'),
  },
  {
    name: 'code refused',
    options,
    async reach(device) {
      await openPairing(device, 'No watcher yet');
      await device.run(({ app }) => app.stores.pairing.setState({ secret: 'under-an-old-key' }));
      await device.advance(2);
      await waitForText(device, 'Get a new code');
    },
    expectedMessages: [/status of 401/],
  },
  {
    name: 'unpair',
    options,
    async reach(device) {
      await openPairing(device, 'No watcher yet');
      await device.press('Unpair');
    },
  },
  { name: 'join', options, reach: chooseWatcher },
  {
    name: 'mistyped',
    options,
    async reach(device) {
      await chooseWatcher(device);
      await device.page.getByLabel('Pairing code').fill('7KU 2MX');
      await device.press('Start watching');
      await waitForText(device, 'Code not valid');
    },
  },
  ...['granted', 'denied'].map((camera) => ({
    name: `camera ${camera}`,
    options: { ...options, grants: { camera } },
    async reach(device) {
      await chooseWatcher(device);
      await device.press('Scan QR code');
    },
  })),
  { name: 'armed', options, reach: (device) => watchBoat(device) },
  {
    name: 'not armed',
    options: { ...options, grants: { location: 'denied' } },
    async reach(device) {
      await device.run(({ app }) => void (app.adapters.keepAlive.needsLocation = true));
      await watchBoat(device, { state: 'idle', pos: null, anchor: undefined });
    },
  },
  {
    name: 'dragging',
    options,
    async reach(device) {
      const pos = { ...destination(ANCHOR, 100, 54), accM: 4 };
      await watchBoat(device, { state: 'alarm', cause: 'dragging', pos });
      await device.press('Acknowledge');
    },
  },
  {
    name: 'link lost',
    options,
    async reach(device) {
      await watchBoat(device);
      await device.advance(60);
      await device.press('Acknowledge');
    },
  },
  {
    name: 'two alarms',
    options,
    async reach(device) {
      const pos = { ...destination(ANCHOR, 100, 54), accM: 4 };
      await watchBoat(device, { state: 'alarm', cause: 'dragging', pos });
      await device.advance(60);
    },
  },
  {
    name: 'sector alarm',
    options,
    reach: (device) =>
      watchBoat(device, {
        state: 'alarm',
        cause: 'dragging',
        sector: { fromDeg: 95, toDeg: 190 },
        inSector: true,
        alarmAgeS: 0,
        maxDistM: 28,
      }),
  },
  {
    name: 'offline alarm',
    options,
    mainContent: ['alarm-distance', 'Acknowledge', 'Snooze 15 min'],
    async reach(device) {
      await watchBoat(device);
      await device.set({ connected: false });
      await device.advance(70);
    },
  },
  {
    name: 'stop',
    options,
    async reach(device) {
      await watchBoat(device);
      await device.press('Stop watching');
    },
  },
  {
    name: 'ended',
    options,
    async reach(device) {
      const disarm = await watchBoat(device);
      await disarm();
      await waitForText(device, 'Enter a new code');
    },
    expectedMessages: [/status of 410/],
  },
];
