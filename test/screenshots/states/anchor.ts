import { advanceInBackground } from '../../e2e/support/background';
import type { ScreenState } from '../catalogue';

const options = { path: '/anchor', scenario: 'wind-shift' };
const IN_FEET = { ...options, settings: { lengthUnit: 'ft' } };
const NOT_READY = {
  ...options,
  set: { volume: 0.2, exactAlarms: false, batteryOptimised: true },
  grants: { backgroundLocation: 'denied', notifications: 'denied' },
};

async function dropAnchor(device) {
  await advanceInBackground(device, 30);
  await device.press('Drop anchor here');
}

async function armWatch(device) {
  await dropAnchor(device);
  await device.press('Arm');
}

async function dragAnchor(device) {
  await armWatch(device);
  await advanceInBackground(device, 420);
}

/** A state that follows another by pressing a button. */
const thenPress = (first, name) => async (device) => {
  await first(device);
  await device.press(name);
};

async function addSector(device) {
  await armWatch(device);
  await advanceInBackground(device, 300);
  await device.press('Adjust');
  await device.page.getByRole('switch', { name: 'Keep-out sector' }).click();
}

/** A watch with a gap in GPS, an alarm and its acknowledgement. */
async function recordEvents(device) {
  await armWatch(device);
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

const DRAGGING = { ...options, scenario: 'slow-drag' };

export const states: ScreenState[] = [
  { name: 'start', options },
  { name: 'waiting', options: { ...options, set: { receiver: 'lost' } } },
  { name: 'denied', options: { ...options, grants: { location: 'denied' } } },
  {
    name: 'dropped',
    options,
    async reach(device) {
      await dropAnchor(device);
      await advanceInBackground(device, 90);
    },
  },
  {
    name: 'armed',
    options,
    async reach(device) {
      await armWatch(device);
      await advanceInBackground(device, 900);
    },
  },
  {
    name: 'offset',
    options,
    reach: thenPress(thenPress(dropAnchor, 'Adjust'), 'Set by distance and bearing'),
  },
  { name: 'radius', options, reach: thenPress(dropAnchor, 'Radius 40 m. Change it') },
  { name: 'armed-feet', options: IN_FEET, reach: armWatch },
  {
    name: 'radius-feet',
    options: IN_FEET,
    reach: thenPress(dropAnchor, 'Radius 131 ft. Change it'),
  },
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
  { name: 'suggest-errors', options, reach: thenPress(thenPress(dropAnchor, 'Suggest'), 'Use it') },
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
    options: DRAGGING,
    async reach(device) {
      await dropAnchor(device);
      await advanceInBackground(device, 420);
      await device.press('Arm');
    },
  },
  {
    name: 'move',
    options,
    async reach(device) {
      await armWatch(device);
      await device.press('Adjust');
      const chart = device.page.getByTestId('swing-chart');
      const pin = device.page.getByRole('img', { name: 'Anchor point' });
      await pin.dragTo(chart, { targetPosition: { x: 120, y: 90 }, steps: 10 });
    },
  },
  { name: 'readiness-sheet', options: NOT_READY, reach: armWatch },
  {
    name: 'muted',
    options: { ...options, set: { alarmVolume: 0.1, silentSwitch: true, doNotDisturb: true } },
    reach: armWatch,
  },
  { name: 'readiness-warning', options: NOT_READY, reach: thenPress(armWatch, 'Done') },
  {
    name: 'sound-test',
    options: { path: '/settings' },
    reach: (device) => device.press('Test sound'),
    settle: ({ page }) => page.getByText('Confirmation time').scrollIntoViewIfNeeded(),
  },
  { name: 'disarm', options, reach: thenPress(armWatch, 'Disarm') },
  { name: 'adjust', options, reach: thenPress(armWatch, 'Adjust') },
  { name: 'sector', options, reach: addSector },
  {
    name: 'uncertain',
    options: { ...options, set: { receiver: 'poor' } },
    reach: dropAnchor,
  },
  {
    name: 'watcher-not-told',
    options,
    async reach(device) {
      await armWatch(device);
      await device.run(({ app }) => app.services.pairing.pair());
      await device.set({ connected: false });
      await device.run(({ app }) => app.services.anchor.disarm());
      await device.press('Done');
    },
  },
  { name: 'history-empty', options, reach: (device) => device.press('History') },
  { name: 'history-current', options: DRAGGING, reach: thenPress(recordEvents, 'History') },
  { name: 'history-summary', options: DRAGGING, reach: disarmWatch },
  { name: 'history-list', options: DRAGGING, reach: openHistory },
  { name: 'history-anchorage', options: DRAGGING, reach: openAnchorage },
  { name: 'history-delete', options: DRAGGING, reach: thenPress(openAnchorage, 'Delete') },
  {
    name: 'alarm-back-inside',
    options: DRAGGING,
    async reach(device) {
      await dragAnchor(device);
      await device.run(({ app }) => app.services.anchor.setRadius(120));
      await device.advance(5);
    },
  },
  { name: 'alarm-dragging', options: DRAGGING, reach: dragAnchor },
  {
    name: 'alarm-no-fix',
    options,
    async reach(device) {
      await armWatch(device);
      await advanceInBackground(device, 60);
      await device.set({ receiver: 'lost' });
      await advanceInBackground(device, 61);
    },
  },
  { name: 'alarm-in-mob', options: DRAGGING, reach: thenPress(dragAnchor, 'MOB, man overboard') },
  { name: 'acknowledged', options: DRAGGING, reach: thenPress(dragAnchor, 'Acknowledge') },
];
