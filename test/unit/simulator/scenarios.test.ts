import { readdirSync, readFileSync } from 'node:fs';

import { readScenario } from '../../../dev/scenarios/fromDisk';
import { checkScenario } from '../../../dev/simulator/scenario';
import { bearingDeg, destination, distanceM } from '../../../src/domain/geodesy';
import { startVoyage } from './voyage';

const HOUR_S = 3600;

const shores = JSON.parse(readFileSync('dev/coast/sf-bay-land.geojson', 'utf8')).coordinates.flat();

/** By the number of shores that a line due east crosses. */
function isAshore({ lat, lon }) {
  let crossings = 0;
  for (const ring of shores) {
    for (let i = 1; i < ring.length; i += 1) {
      const from = ring[i - 1];
      const to = ring[i];
      if (from[1] > lat === to[1] > lat) continue;
      if (lon < from[0] + ((to[0] - from[0]) * (lat - from[1])) / (to[1] - from[1])) crossings += 1;
    }
  }
  return crossings % 2 === 1;
}

const nearShore = (track) =>
  track
    .filter((_, second) => second % 20 === 0)
    .filter((at) => [0, 90, 180, 270].some((deg) => isAshore(destination(at, deg, 100))));

const farthestM = (track) => track.reduce((most, at) => Math.max(most, distanceM(track[0], at)), 0);

test.each(readdirSync('dev/scenarios').filter((file) => file.endsWith('.yaml')))(
  '%s passes the schema and runs the same way twice',
  (file) => {
    const name = file.replace('.yaml', '');
    const track = startVoyage(name).run(120);
    expect(track.every(({ fix }) => Number.isFinite(fix.lat + fix.lon + fix.sogKn))).toBe(true);
    expect(startVoyage(name).run(120)).toEqual(track);
  },
);

test('a faulty scenario is refused with its file and fields', () => {
  const bay = readScenario('bay');
  const faulty = { ...bay, boat: { ...bay.boat, lat: 97 }, world: { wnd: {} } };
  expect(() => checkScenario('mine', faulty)).toThrow(/mine\.yaml[^]*"wnd"[^]*<=90[^]*boat\.lat/);
});

test('the bay course stays on the water lap after lap, tacking and heeling to leeward', () => {
  const track = startVoyage('bay').run(3 * HOUR_S);
  expect(isAshore({ lat: 37.79, lon: -122.43 })).toBe(true);
  expect(nearShore(track)).toEqual([]);
  expect(track.at(-1).rounded).toBeGreaterThanOrEqual(8);

  const firstBeat = track.filter(({ rounded }) => rounded === 0);
  const starboardTack = firstBeat.filter(({ headingDeg }) => headingDeg < 228);
  const portTack = firstBeat.filter(({ headingDeg }) => headingDeg > 302);
  const meanHeel = (part) => part.reduce((sum, { heelDeg }) => sum + heelDeg, 0) / part.length;
  expect(meanHeel(starboardTack)).toBeLessThan(-12);
  expect(meanHeel(portTack)).toBeGreaterThan(12);
  expect(track.every(({ sogKn }) => sogKn > 2 && sogKn < 9)).toBe(true);
});

test('the boat crosses 180° in both directions', () => {
  const east = startVoyage('date-line')
    .run(HOUR_S / 2)
    .map(({ lon }) => lon > 0);
  expect(east.filter((now, i) => i > 0 && now !== east[i - 1]).length).toBeGreaterThanOrEqual(2);
});

test('on a quiet night no fix falls outside a 40 m circle', () => {
  const track = startVoyage('quiet-night').run(2 * HOUR_S);
  expect(farthestM(track)).toBeGreaterThan(15);
  expect(farthestM(track.map(({ fix }) => fix))).toBeLessThan(35);
});

test('a wind shift swings the boat to the far side of an anchor that holds', () => {
  const track = startVoyage('wind-shift').run(900);
  expect(Math.abs(bearingDeg(track[0], track[170]) - 100)).toBeLessThan(20);
  expect(Math.abs(bearingDeg(track[0], track[899]) - 275)).toBeLessThan(20);
  expect(farthestM(track)).toBeLessThan(28);
});

test('a slow drag leaves the circle within minutes and stops short of the shore', () => {
  const track = startVoyage('slow-drag').run(HOUR_S);
  expect(farthestM(track.slice(0, 180))).toBeLessThan(28);
  expect(farthestM(track.slice(0, 420))).toBeGreaterThan(55);
  expect(nearShore(track)).toEqual([]);
});

test('GPS loss coarsens the fixes, stops them and brings them back', () => {
  const fixes = startVoyage('gps-loss')
    .run(500)
    .map(({ fix }) => fix);
  expect(fixes[185].accM).toBeGreaterThan(30);
  expect(fixes.slice(195, 479).filter(Boolean)).toEqual([]);
  expect(fixes[490].accM).toBeLessThan(10);
});

test('the boat phone runs low and dies, and the next scenario revives it', () => {
  const { run, fakeDevice, simulator } = startVoyage('dead-phone');
  run(299);
  expect(fakeDevice.conditions.getState().battery).toEqual({ pct: 14, charging: false });
  expect(simulator.world.getState().appRunning).toBe(true);
  run(1);
  expect(simulator.world.getState().appRunning).toBe(false);

  simulator.play(readScenario('bay'));
  expect(simulator.world.getState().appRunning).toBe(true);
  expect(fakeDevice.conditions.getState().battery.charging).toBe(true);
});
