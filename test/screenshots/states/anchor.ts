import { advanceInBackground } from '../../e2e/support/background';
import type { ScreenState } from '../catalogue';

const options = { path: '/anchor', scenario: 'wind-shift' };
const IN_FEET = { ...options, settings: { lengthUnit: 'ft' } };
const HINDERED = {
  ...options,
  set: { volume: 0.2, exactAlarms: false, batteryOptimised: true },
  grants: { backgroundLocation: 'denied', notifications: 'denied' },
};

async function drop(device) {
  await advanceInBackground(device, 30);
  await device.press('Drop anchor here');
}

async function arm(device) {
  await drop(device);
  await device.press('Arm');
}

async function drag(device) {
  await arm(device);
  await advanceInBackground(device, 420);
}

/** A state that follows another by pressing a button. */
const thenPress = (first, name) => async (device) => {
  await first(device);
  await device.press(name);
};

async function addSector(device) {
  await arm(device);
  await advanceInBackground(device, 300);
  await device.press('Adjust');
  await device.page.getByRole('switch', { name: 'Keep-out sector' }).click();
}

/** A watch with a gap in GPS, an alarm and its acknowledgement. */
async function recordEvents(device) {
  await arm(device);
  await advanceInBackground(device, 120);
  await device.set({ receiver: 'lost' });
  await advanceInBackground(device, 45);
  await device.set({ receiver: 'good' });
  await advanceInBackground(device, 300);
  await device.press('Acknowledge');
  await advanceInBackground(device, 60);
}

async function disarmWatch(device) {
  await recordEvents(device);
  await device.press('Disarm');
  await device.page.getByRole('dialog').getByRole('button', { name: 'Disarm' }).click();
  await device.page.getByTestId('distance-plot').waitFor();
}

const openHistory = thenPress(thenPress(disarmWatch, 'Done'), 'History');
const openAnchorage = thenPress(openHistory, /Alarms: 1/);

const dragging = { ...options, scenario: 'slow-drag' };

export const states: ScreenState[] = [
  { name: 'start', options },
  { name: 'waiting', options: { ...options, set: { receiver: 'lost' } } },
  { name: 'denied', options: { ...options, grants: { location: 'denied' } } },
  {
    name: 'dropped',
    options,
    async reach(device) {
      await drop(device);
      await advanceInBackground(device, 90);
    },
  },
  {
    name: 'armed',
    options,
    async reach(device) {
      await arm(device);
      await advanceInBackground(device, 900);
    },
  },
  {
    name: 'offset',
    options,
    reach: thenPress(thenPress(drop, 'Adjust'), 'Set by distance and bearing'),
  },
  { name: 'radius', options, reach: thenPress(drop, 'Radius 40 m. Change it') },
  { name: 'armed-feet', options: IN_FEET, reach: arm },
  { name: 'radius-feet', options: IN_FEET, reach: thenPress(drop, 'Radius 131 ft. Change it') },
  {
    name: 'suggest-feet',
    options: IN_FEET,
    async reach(device) {
      await device.press('Suggest');
      await device.page.getByLabel('Chain or rope out').fill('100');
      await device.page.getByLabel('Depth').fill('20');
      await device.page.getByLabel('Boat length').fill('36');
    },
  },
  { name: 'suggest-errors', options, reach: thenPress(thenPress(drop, 'Suggest'), 'Use it') },
  {
    name: 'suggest',
    options,
    async reach(device) {
      await device.press('Suggest');
      await device.page.getByLabel('Chain or rope out').fill('35');
      await device.page.getByLabel('Depth').fill('6,5');
      await device.page.getByLabel('Boat length').fill('11');
    },
  },
  {
    name: 'outside',
    options: dragging,
    async reach(device) {
      await drop(device);
      await advanceInBackground(device, 420);
      await device.press('Arm');
    },
  },
  {
    name: 'move',
    options,
    async reach(device) {
      await arm(device);
      await device.press('Adjust');
      const chart = device.page.getByTestId('swing-chart');
      const pin = device.page.getByRole('img', { name: 'Anchor point' });
      await pin.dragTo(chart, { targetPosition: { x: 120, y: 90 }, steps: 10 });
    },
  },
  { name: 'hindrances', options: HINDERED, reach: arm },
  {
    name: 'muted',
    options: { ...options, set: { alarmVolume: 0.1, silentSwitch: true, doNotDisturb: true } },
    reach: arm,
  },
  { name: 'hindered', options: HINDERED, reach: thenPress(arm, 'Done') },
  {
    name: 'sound-test',
    options: { path: '/settings' },
    reach: (device) => device.press('Test sound'),
    settle: ({ page }) => page.getByText('Confirmation time').scrollIntoViewIfNeeded(),
  },
  { name: 'disarm', options, reach: thenPress(arm, 'Disarm') },
  { name: 'adjust', options, reach: thenPress(arm, 'Adjust') },
  { name: 'sector', options, reach: addSector },
  {
    name: 'uncertain',
    options: { ...options, set: { receiver: 'poor' } },
    reach: drop,
  },
  {
    name: 'watcher-not-told',
    options,
    async reach(device) {
      await arm(device);
      await device.run(({ app }) => app.services.pairing.pair());
      await device.set({ connected: false });
      await device.run(({ app }) => app.services.anchor.disarm());
      await device.press('Done');
    },
  },
  { name: 'history-empty', options, reach: (device) => device.press('History') },
  { name: 'history-current', options: dragging, reach: thenPress(recordEvents, 'History') },
  { name: 'history-summary', options: dragging, reach: disarmWatch },
  { name: 'history-list', options: dragging, reach: openHistory },
  { name: 'history-anchorage', options: dragging, reach: openAnchorage },
  { name: 'history-delete', options: dragging, reach: thenPress(openAnchorage, 'Delete') },
  {
    name: 'alarm-back-inside',
    options: dragging,
    async reach(device) {
      await drag(device);
      await device.run(({ app }) => app.services.anchor.setRadius(120));
      await device.advance(5);
    },
  },
  { name: 'alarm-dragging', options: dragging, reach: drag },
  {
    name: 'alarm-no-fix',
    options,
    async reach(device) {
      await arm(device);
      await advanceInBackground(device, 60);
      await device.set({ receiver: 'lost' });
      await advanceInBackground(device, 61);
    },
  },
  { name: 'alarm-in-mob', options: dragging, reach: thenPress(drag, 'MOB, man overboard') },
  { name: 'acknowledged', options: dragging, reach: thenPress(drag, 'Acknowledge') },
];
