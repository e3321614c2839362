import { expect, type Device } from '.';
import { chartDrawn } from './chart';

export const getDownloadButton = ({ page }: Device) =>
  page.getByRole('button', { name: /Offline charts$/ });

/** Lets the app note the chart's view, and waits until that is saved. */
export async function viewSaved(device: Device) {
  await chartDrawn(device);
  await device.advance(1);
  await expect(getDownloadButton(device)).toHaveAccessibleName(/This view is saved/);
}

/** Makes the tile server hang on the packs of one band, and returns a function that ends this. */
export async function stallHarbourPacks({ page }: Device) {
  await page.route('**/packs/harbour-*', () => {});
  return () => page.unroute('**/packs/harbour-*');
}

export const lookAt = (device: Device, pannedTo, zoom = 13) =>
  device.run(({ app }, viewState) => app.stores.chart.setState(viewState), { pannedTo, zoom });
