import { chartDrawn, chartRecord, pressAt } from '../../e2e/support/chart';
import type { ScreenState } from '../catalogue';

const boat = { lat: 37.8305, lon: -122.4435, headingDeg: 62, speedKn: 4.5, heelDeg: 0 };
const MIDBAY_BUOY = { lat: 37.8265, lon: -122.4445 };
const SECTOR_LIGHT = { lat: 37.8425, lon: -122.4725 };

const state = (name, { view = {}, reach = undefined, ...options } = {}): ScreenState => ({
  name,
  options: { path: '/chart', boat, calm: true, records: chartRecord(view), ...options },
  async reach(device) {
    await chartDrawn(device);
    await device.advance(3);
    await reach?.(device);
  },
  settle: chartDrawn,
});

export const states: ScreenState[] = [
  state('following'),
  state('first-use', { records: {} }),
  state('course-up', { view: { orientation: 'courseUp' } }),
  state('whole-bay', { view: { zoom: 11 } }),
  state('mark', { reach: (device) => pressAt(device, MIDBAY_BUOY) }),
  state('sector-light', {
    view: { pannedTo: { lat: 37.84, lon: -122.47 } },
    reach: (device) => pressAt(device, SECTOR_LIGHT),
  }),
  state('held-place', {
    reach: (device) => pressAt(device, { lat: 37.836, lon: -122.44 }, { holdMs: 900 }),
  }),
  state('mob', {
    view: { zoom: 16 },
    async reach(device) {
      await device.run(({ app }) => (app.services.mob.press(), app.services.mob.hide()));
      await device.sail({ distanceM: 70, speedKn: 7 });
    },
  }),
  state('everything', {
    view: { zoom: 16 },
    async reach(device) {
      await device.run(({ app }) => app.services.tracks.startRecording());
      await device.sail({ distanceM: 40, speedKn: 7, headingDeg: 20 });
      await device.run(({ app }) => (app.services.mob.press(), app.services.mob.hide()));
      await device.sail({ distanceM: 70, speedKn: 7, headingDeg: 110 });
      await device.run(({ app }) => app.services.anchor.dropAnchor());
      await device.run(({ app }) => app.services.weather.chooseLayer('wind'));
      await device.advance(3);
      await device.page.getByTestId('weather-panel').waitFor();
    },
  }),
  state('no-fix', {
    async reach(device) {
      await device.set({ receiver: 'lost' });
      await device.advance(8);
    },
  }),
  state('denied', { grants: { location: 'denied' } }),
  {
    name: 'no-token',
    options: { path: '/chart', boat, records: chartRecord(), set: { chartToken: 'missing' } },
    reach: (device) => device.page.getByTestId('plotting-sheet').waitFor(),
  },
];
