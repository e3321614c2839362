import type { Device } from '../../e2e/support';
import { chartDrawn, chartRecord } from '../../e2e/support/chart';
import { getDownloadButton, lookAt, stallHarbourPacks, viewSaved } from '../../e2e/support/offline';
import type { ScreenState } from '../catalogue';

const onChart = (zoom = 12, set = {}) => ({
  options: { path: '/chart', records: chartRecord({ zoom }), set },
  async settle(device: Device) {
    await device.advance(1);
    await chartDrawn(device);
  },
});

async function downloadArea(device: Device, until = /Saved today/) {
  await viewSaved(device);
  await getDownloadButton(device).click();
  await device.press('Download for offline use');
  await device.page.getByText(until).waitFor();
}

async function exhaustMobileData(device: Device) {
  await viewSaved(device);
  await device.run(({ app }) =>
    app.stores.chartCache.setState({
      mobileData: { sizeBytes: 100e6, updatedAtMs: app.adapters.clock.nowMs() },
    }),
  );
  await device.set({ metered: true });
}

const inSettings = (name: string, button?: string | RegExp): ScreenState => ({
  name,
  options: onChart().options,
  async reach(device) {
    await downloadArea(device);
    await device.press('Done');
    await device.press('Settings');
    if (button) await device.press(button);
  },
  settle: showSection,
});

const showSection = ({ page }: Device) =>
  page.getByText('Chart cache', { exact: true }).evaluate((title) => title.scrollIntoView());

export const states: ScreenState[] = [
  {
    name: 'partly saved',
    ...onChart(),
    async reach(device) {
      await viewSaved(device);
      await device.set({ connected: false });
      await lookAt(device, { lat: 37.81, lon: -122.51 }, 12);
    },
  },
  {
    name: 'download offer',
    ...onChart(),
    reach: (device) => viewSaved(device).then(() => getDownloadButton(device).click()),
  },
  {
    name: 'downloading',
    ...onChart(),
    reach: (device) =>
      stallHarbourPacks(device).then(() => downloadArea(device, /Downloading: [1-9]/)),
  },
  {
    name: 'download stopped',
    ...onChart(),
    async reach(device) {
      await stallHarbourPacks(device);
      await downloadArea(device, /Downloading: [1-9]/);
      await device.press('Cancel');
      await device.press('Done');
    },
  },
  {
    name: 'zoomed out',
    ...onChart(),
    async reach(device) {
      await viewSaved(device);
      await device.set({ connected: false });
      await lookAt(device, null, 9);
    },
  },
  { name: 'saving paused', ...onChart(), reach: exhaustMobileData },
  {
    name: 'mobile data',
    ...onChart(),
    reach: (device) => exhaustMobileData(device).then(() => getDownloadButton(device).click()),
  },
  { name: 'too large', ...onChart(5), reach: (device) => getDownloadButton(device).click() },
  {
    name: 'token refused',
    ...onChart(12, { chartToken: 'refused' }),
    async reach(device) {
      await getDownloadButton(device).click();
      await device.press('Download for offline use');
    },
  },
  { name: 'settings empty', options: { path: '/settings' }, settle: showSection },
  inSettings('settings'),
  inSettings('limit', /^Cache limit/),
  inSettings('clear', 'Clear cache'),
  inSettings('rename', 'Rename Area 1'),
  inSettings('remove', 'Remove Area 1'),
];
