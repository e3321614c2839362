import type { Device } from '.';

export async function openList(device: Device, name: 'Waypoints' | 'Routes') {
  await device.tab('Tracks');
  await device.page.getByRole('radio', { name }).click();
  await device.endDoubleTapInterval();
}
