import { readFileSync } from 'node:fs';

import { median } from '../../dev/bench/figure';
import { createManualClock } from '../../dev/headless/clock';
import { playLog } from '../../dev/logs/playLog';
import { readLog } from '../../dev/logs/readLog';
import { distanceM } from '../../src/domain/geodesy';
import { startHarness } from '../support/harness';
import { referencePath } from './data';

const STILL = [
  'anchored-havel',
  'harbour-geneva',
  'moored-baltic-10s',
  'receiver-land',
  'receiver-tomales',
];

const rowsOf = (name) => readLog(readFileSync(referencePath('logs', `${name}.csv`), 'utf8'));

/** Every alarm that a log raises on a 40 m circle, each acknowledged within a second. */
async function alarmsOf(rows, anchor, anchorConfirmS = 0) {
  const harness = await startHarness({ clock: createManualClock(rows[0].timeMs) });
  const { clock, services } = harness;
  const alarms = [];
  services.settings.change({ anchorConfirmS });
  services.anchor.placeAnchor(anchor);
  services.anchor.arm();
  playLog(rows, clock, (row) => harness.fakeDevice.gps.emit([row]));

  while (clock.nowMs() < rows.at(-1).timeMs) {
    clock.advance(1000);
    const [alert] = harness.state('alarm').activeAlerts;
    if (alert) alarms.push({ cause: alert.kind, timeMs: clock.nowMs() });
    services.alarm.acknowledge();
  }
  return alarms;
}

async function falseDrags(confirmS) {
  const counts = {};
  for (const name of STILL) {
    const rows = rowsOf(`still-${name}`);
    const middle = {
      lat: median(rows.map(({ lat }) => lat)),
      lon: median(rows.map(({ lon }) => lon)),
    };
    const drags = (await alarmsOf(rows, middle, confirmS)).filter(
      ({ cause }) => cause === 'dragging',
    );
    if (drags.length > 0) counts[name] = drags.length;
  }
  return counts;
}

test('two of five receivers at rest wander enough to ring, and 15 s of confirmation quiets both', async () => {
  expect(await falseDrags(0)).toEqual({ 'anchored-havel': 1, 'receiver-land': 2 });
  expect(await falseDrags(15)).toEqual({});
});

test.each(['phone-walk-pixel6', 'underway-marquesas-heading', 'underway-baltic-10s'])(
  '%s rings within a second of its third fix beyond 40 m',
  async (name) => {
    const rows = rowsOf(name).slice(0, 3000);
    const distinct = rows.filter((row, i) => row.timeMs !== rows[i - 1]?.timeMs);
    const isOut = (i) => i >= 0 && distanceM(rows[0], distinct[i]) > 40;
    const third = distinct.find((_, i) => isOut(i) && isOut(i - 1) && isOut(i - 2));
    const { timeMs } = (await alarmsOf(rows, rows[0])).find(({ cause }) => cause === 'dragging');
    expect(timeMs - third.timeMs).toBeGreaterThanOrEqual(0);
    expect(timeMs - third.timeMs).toBeLessThanOrEqual(1000);
  },
);
