import { holdUntil } from '../../e2e/support/hold';
import type { ScreenState } from '../catalogue';

const pressMob = (device) => device.page.getByTestId('mob-button').click();

async function sailAway(device) {
  await pressMob(device);
  await device.sail({ distanceM: 120 });
  await device.steer({ headingDeg: 20 });
  await device.advance(20);
}

async function openCancelQuestion(device) {
  await sailAway(device);
  await holdUntil(
    device.page.getByRole('button', { name: 'Cancel MOB' }),
    device.page.getByRole('dialog'),
  );
}

export const states: ScreenState[] = [
  { name: 'just-pressed', reach: pressMob },
  { name: 'active', reach: sailAway },
  {
    name: 'second-press',
    async reach(device) {
      await sailAway(device);
      await pressMob(device);
    },
  },
  {
    name: 'two-points-no-fix',
    options: { set: { compass: 'none' } },
    async reach(device) {
      await sailAway(device);
      await device.set({ receiver: 'lost' });
      await device.advance(40);
      await pressMob(device);
      await device.press('Add MOB 2');
    },
  },
  { name: 'interference', options: { set: { compass: 'disturbed' } }, reach: sailAway },
  {
    name: 'mayday',
    options: {
      settings: {
        boat: { name: 'Sea Holly', callSign: 'MXQZ7', mmsi: '235000000', peopleAboard: 4 },
      },
    },
    async reach(device) {
      await sailAway(device);
      await device.page.getByRole('button', { name: 'Mayday', exact: true }).click();
    },
  },
  { name: 'no-position', options: { set: { receiver: 'lost' } }, reach: pressMob },
  { name: 'cancelling', reach: openCancelQuestion },
  {
    name: 'second-press-while-cancelling',
    async reach(device) {
      await openCancelQuestion(device);
      await pressMob(device);
    },
    doubleTapControls: ['Add MOB 2'],
  },
  { name: 'refused', options: { grants: { location: 'denied' } }, reach: pressMob },
];
