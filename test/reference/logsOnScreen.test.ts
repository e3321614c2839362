import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { bootDevice, newDevicePage } from '../../dev/browser/device';
import { readLog } from '../../dev/logs/readLog';
import { findChromium } from '../../dev/serve/chromium';
import { exportWeb } from '../../dev/serve/expoCli';
import { serveSite } from '../../dev/serve/site';
import { turnDeg } from '../../src/domain/angles';
import { referencePath } from './data';

const READINGS = ['lat', 'lon', 'sog', 'cog', 'heading', 'heel', 'utc'];
const HALF_A_DIGIT_DEG = 0.000_51 / 60;

let site;
let browser;

beforeAll(async () => {
  if (!process.env.LUBBERLINE_URL) site = await serveSite(await exportWeb());
  browser = await chromium.launch({ executablePath: findChromium() });
}, 600_000);

afterAll(() => Promise.all([browser?.close(), site?.close()]));

/** Each row of a log, with what the tiles show just before the next one arrives. */
async function playOnScreen(name, settings) {
  const log = readFileSync(referencePath('logs', name), 'utf8');
  const page = await newDevicePage(browser, { log, settings, speed: 0 });
  const device = await bootDevice(page, site?.url ?? process.env.LUBBERLINE_URL);
  await page.getByTestId('heel').waitFor();
  // Of two rows with one time, the fix feed keeps the first and the sensors give the second.
  const rows = readLog(log).filter(
    ({ timeMs }, i, all) => timeMs !== all[i - 1]?.timeMs && timeMs !== all[i + 1]?.timeMs,
  );
  const seen = [];
  let nowMs = rows[0].timeMs;

  for (const row of rows) {
    await device.advance((row.timeMs + 875 - nowMs) / 1000);
    nowMs = row.timeMs + 875;
    const texts = await page.evaluate(
      (ids) => ids.map((id) => [id, document.querySelector(`[data-testid=${id}]`).textContent]),
      READINGS,
    );
    seen.push({ row, ...Object.fromEntries(texts) });
  }
  await page.context().close();
  return seen;
}

function degreesOf(text) {
  const [, degrees, minutes, side] = /(\d+)°\s([\d.]+)′\s([NSEW])/.exec(text);
  return (Number(degrees) + minutes / 60) * ('SW'.includes(side) ? -1 : 1);
}

const worst = (errors) => Math.max(...errors.map(Math.abs));

function expectFixesAsLogged(seen) {
  expect(worst(seen.map(({ row, lat }) => degreesOf(lat) - row.lat))).toBeLessThan(
    HALF_A_DIGIT_DEG,
  );
  expect(worst(seen.map(({ row, lon }) => degreesOf(lon) - row.lon))).toBeLessThan(
    HALF_A_DIGIT_DEG,
  );
  const sogErrorsKn = seen.map(({ row, sog }) => sog - row.sogKn);
  expect(worst(sogErrorsKn.filter((_, index) => seen[index].row.sogKn > 0))).toBeLessThan(0.051);
  // One receiver logs zero at up to 1 kn, where the tile shows the speed derived from positions.
  expect(worst(sogErrorsKn)).toBeLessThan(1.2);
}

test('the tiles follow a log from the Marquesas: south, west, speed, time and heading', async () => {
  const seen = await playOnScreen('underway-marquesas-heading.csv', { headingRef: 'magnetic' });
  expect(seen.length).toBeGreaterThan(600);
  expect(seen[0]).toMatchObject({ lat: '08° 54.979′ S', lon: '140° 06.028′ W', utc: '19:04:00' });
  expectFixesAsLogged(seen);

  // The digits are damped, so they trail a quick turn.
  const errors = seen.map(({ row, heading }) => turnDeg(row.hdgMagDeg, parseInt(heading)));
  expect(worst(errors)).toBeLessThanOrEqual(2);
});

test('the tiles follow a figure of eight: course and heel', async () => {
  const seen = await playOnScreen('underway-figure8-heel.csv', { headingRef: 'true' });
  expectFixesAsLogged(seen);
  // COG needs three fixes of sustained movement.
  const cogErrorsDeg = seen.slice(2).map(({ row, cog }) => turnDeg(row.cogDeg, parseInt(cog)));
  expect(worst(cogErrorsDeg)).toBeLessThan(0.51);

  const heeled = seen.filter(({ row }) => row.heelDeg !== null);
  const errors = heeled.map(({ row, heel }) => parseInt(heel.replace('−', '-')) - row.heelDeg);
  expect(heeled.length).toBeGreaterThan(300);
  expect(worst(errors)).toBeLessThan(1);
});
