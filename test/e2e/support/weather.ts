import { expect, type Device } from '.';
import { chartDrawn } from './chart';

/** Moves the clock on until the forecast has come, or word of why not. */
const waitForForecast = (device: Device) =>
  expect(async () => {
    await device.advance(1);
    const { forecast, errorCode } = (await device.state('weather')).inView;
    expect(Boolean(forecast ?? errorCode)).toBe(true);
  }).toPass();

export async function showWeather(device: Device, layer: string) {
  await chartDrawn(device);
  await device.press('Weather');
  await device.page.getByRole('radio', { name: layer }).click();
  await waitForForecast(device);
}
