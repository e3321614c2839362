import { bearingDeg } from '../../../src/domain/geodesy';
import type { Device } from '.';
import { pressAt } from './chart';

export const OBSERVER = { lat: 37.8305, lon: -122.4415 };

/** Buoys of the test chart, all in view around `OBSERVER` at zoom 13. */
export const MARKS = [
  { name: '9', lat: 37.8325, lon: -122.4485 },
  { name: 'Midbay 10', lat: 37.8265, lon: -122.4445 },
  { name: 'Ledge S', lat: 37.8368, lon: -122.4455 },
];

export async function openBearingMode(device: Device, mark) {
  await pressAt(device, mark);
  await device.press('Take bearing');
}

export async function aimAtMark(device: Device, mark, errorDeg = 0) {
  await device.place({ headingDeg: bearingDeg(OBSERVER, mark) + errorDeg });
  await device.advance(2);
}

export async function showFirstTrack(device: Device) {
  await device.page.getByTestId('track-row').first().click();
  await device.press('Show on chart');
}
