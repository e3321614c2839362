import { readFileSync } from 'node:fs';

import { chartDrawn } from '../../e2e/support/chart';
import { restoreTracks } from '../../e2e/support/tracks';
import type { ScreenState } from '../catalogue';

const UNTIMED_TRACK_PATH = 'test/fixtures/stored/v1.1/files/tracks/imported.jsonl';
const options = { path: '/tracks', startMs: Date.UTC(2026, 5, 21, 17, 5) };
const ROUND = {
  name: 'Round Alcatraz',
  startedAt: '2026-06-20T21:05:00.000Z',
  seconds: 5100,
  mobAtS: 3300,
};
const OTHERS = [
  { name: 'Beat to the Gate', startedAt: '2026-06-14T18:20:00.000Z', seconds: 1500 },
  {
    name: 'Fjörd’s birthday ⛵ with the whole crew, two reefs and a following sea',
    startedAt: '2026-06-06T23:40:00.000Z',
    fromS: 1200,
    seconds: 3600,
  },
];

const start = (device) => device.press('Start');

async function detail(device, trip = {}) {
  await restoreTracks(device, { ...ROUND, ...trip });
  await device.page.getByTestId('track-row').click();
  await device.page.getByTestId('chart').waitFor();
}

const fromDetail = (button) => async (device) => {
  await detail(device);
  await device.press(button);
};

async function picture(device) {
  await detail(device);
  await device.press('Share image');
  await device.page.getByTestId('picture').waitFor();
}

const waitForPicture = (device) =>
  device.page.getByRole('progressbar').waitFor({ state: 'detached' });

/** A change of language draws the picture again. */
const pictureState = { reach: picture, settle: waitForPicture, settleTranslation: waitForPicture };

export const states: ScreenState[] = [
  { name: 'empty', options },
  { name: 'denied', options: { ...options, grants: { location: 'denied' } } },
  {
    name: 'confirm-stop',
    options,
    async reach(device) {
      await start(device);
      await device.advance(2);
      await device.restart(3600);
      await device.press('Continue');
      await device.tab('Tracks');
      await device.press('Stop');
    },
  },
  {
    name: 'list',
    options,
    async reach(device) {
      await restoreTracks(device, ROUND, ...OTHERS);
      await start(device);
      await device.advance(150);
    },
  },
  {
    name: 'cautions',
    options: { ...options, grants: { notifications: 'unasked' } },
    async reach(device) {
      await start(device);
      await device.set({ diskFull: true });
      await device.advance(20);
      await device.page.getByText('The track is not being saved').waitFor();
    },
  },
  {
    name: 'detail',
    options,
    async reach(device) {
      await detail(device);
      await device.page.getByTestId('speed-chart').click();
    },
    settle: chartDrawn,
  },
  {
    name: 'too short',
    options,
    reach: (device) => detail(device, { name: 'False start', seconds: 3 }),
    settle: chartDrawn,
  },
  {
    name: 'unreadable',
    options,
    expectedMessages: [/Points file is missing/],
    async reach(device) {
      await restoreTracks(device, ROUND);
      await device.run(async ({ app }) => {
        await app.services.tracks.waitUntilIdle();
        await app.adapters.files.remove(app.stores.tracks.getState().tracks[0].pointsFile);
      });
      await device.page.getByTestId('track-row').click();
      await device.page.getByText('cannot be read').waitFor();
    },
  },
  {
    name: 'long gap',
    options,
    async reach(device) {
      await start(device);
      await device.advance(30);
      await device.restart(3600);
      await device.page.getByText('Continue this track?').waitFor();
    },
  },
  {
    name: 'start offer',
    options: { ...options, path: '/' },
    reach: (device) => device.press(/^Log: not recording/),
  },
  {
    name: 'gap',
    options,
    reach: (device) => detail(device, { gapS: [2000, 2700] }),
    settle: chartDrawn,
  },
  {
    name: 'trim',
    options,
    async reach(device) {
      await fromDetail('Trim start or end')(device);
      await device.page.getByRole('slider', { name: 'End' }).click();
    },
    settle: chartDrawn,
  },
  {
    name: 'no times',
    options,
    async reach(device) {
      await device.run(
        ({ app }, text) => app.adapters.files.write('tracks/plotter.jsonl', text),
        readFileSync(UNTIMED_TRACK_PATH, 'utf8'),
      );
      await device.restart();
      await device.tab('Tracks');
      await device.page.getByTestId('track-row').click();
    },
    settle: chartDrawn,
  },
  { name: 'gone', options: { path: '/tracks/deleted' } },
  { name: 'rename', options, reach: fromDetail('Rename') },
  { name: 'delete', options, reach: fromDetail('Delete') },
  {
    name: 'exporting',
    options,
    async reach(device) {
      await detail(device);
      await device.run(({ app: { stores } }) =>
        stores.tracks.setState(({ tracks }) => ({
          exporting: { id: tracks[0].id, progress: 0.4 },
        })),
      );
    },
  },
  { name: 'picture', options, ...pictureState },
  {
    name: 'plain picture',
    options: { ...options, set: { chartToken: 'missing' } },
    ...pictureState,
  },
];
