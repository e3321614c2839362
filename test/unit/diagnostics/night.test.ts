import { readLogEntries } from '../../support/diagnostics';
import { startPair } from '../../support/pairedHarnesses';

const TRACK_NAME = 'Sausalito with Marguerite';
const CHART_CELL = '12/654/1582';
const CHART_TOKEN = 'pk.eyJ1IjoidGVzdCJ9';

/** Makes the adapters reject with `messages` in turn, and returns a function that restores them. */
function injectFailures({ adapters }, messages) {
  let callCount = 0;
  const rejectCall = () => Promise.reject(new Error(messages[callCount++ % messages.length]));
  const spies = [
    jest.spyOn(adapters.storage, 'set'),
    jest.spyOn(adapters.files, 'append'),
    jest.spyOn(adapters.notifications, 'show'),
    jest.spyOn(adapters.permissions, 'check'),
    jest.spyOn(adapters.alarm, 'getVolume'),
  ];
  for (const spy of spies) spy.mockImplementation(rejectCall);
  return () => spies.forEach((spy) => spy.mockRestore());
}

let pair;
let privateValues;

beforeAll(async () => {
  pair = await startPair();
  const { boat, watcher } = pair;
  boat.services.tracks.startRecording();
  boat.services.tracks.renameTrack(boat.state('tracks').recording.id, TRACK_NAME);
  const { pairCode, secret } = boat.state('pairing');
  const { watchToken } = watcher.state('watcher').link;
  privateValues = [
    pairCode,
    secret,
    watchToken,
    CHART_CELL,
    CHART_TOKEN,
    'Sausalito',
    'Marguerite',
  ];
  const messages = [
    `Request https://relay.example/pair/${pairCode}?south=37.8&west=-122.4 failed`,
    `Unknown code ${pairCode} with Bearer ${secret} or ${watchToken}`,
    `Cannot open exports/${TRACK_NAME}.gpx`,
    `${TRACK_NAME} at 37.83, -122.44`,
    `Pack ${CHART_CELL} refused ${CHART_TOKEN}`,
    `Cannot write ${JSON.stringify(boat.state('anchor'))}`,
    `Cannot write ${JSON.stringify(boat.state('pairing'))}`,
  ];

  for (const phone of [boat, watcher]) await phone.set({ foreground: false });
  for (let hour = 0; hour < 8; hour += 1) {
    const restoreFunctions = [boat, watcher].map((phone) => injectFailures(phone, messages));
    await pair.pass(260);
    await watcher.set({ connected: false });
    await pair.pass(30, { gps: false });
    await watcher.set({ connected: true });
    for (const restoreAdapters of restoreFunctions) restoreAdapters();
    await pair.pass(3310);
    if (hour === 3) await boat.restart();
  }
  await pair.lieAt(90);
  await pair.pass(60);
}, 180_000);

describe.each(['boat', 'watcher'])(
  'the %s log of a paired, recording night with failures',
  (role) => {
    test('holds the errors but no position, name, code or secret', async () => {
      const text = await pair[role].adapters.logger.readLog();
      expect(text).toContain('"cause":"Request * failed"');
      expect(privateValues.filter((value) => text.includes(value))).toEqual([]);
      expect(text.replace(/\d{4}-\S+?Z/g, '').match(/\d+\.\d{2,}|37\.8|122\.4/g)).toBeNull();
    });

    test('stays under 200 KB', async () => {
      expect((await pair[role].adapters.logger.readLog()).length).toBeLessThan(200_000);
    });

    test('covers the night with summaries', async () => {
      const summaries = await readLogEntries(pair[role].adapters.logger, 'summary');
      const coveredS = summaries.reduce((sum, { periodS }) => sum + periodS, 0);
      expect(coveredS).toBeGreaterThan(8 * 3600 - 240);
    });
  },
);

test('the boat logs its alarm', async () => {
  const states = await readLogEntries(pair.boat.adapters.logger, 'anchor state');
  expect(states.at(-1)).toEqual({ role: 'boat', state: 'alarm', cause: 'dragging' });
});

test('the watcher logs the alarm of the boat', async () => {
  const states = await readLogEntries(pair.watcher.adapters.logger, 'watcher state');
  expect(states.at(-1)).toMatchObject({ boatState: 'alarm', ringing: 'dragging' });
});

test('the watcher logs each gap in messages', async () => {
  expect(await readLogEntries(pair.watcher.adapters.logger, 'message gap')).toHaveLength(8);
});
