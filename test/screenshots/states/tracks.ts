import type { ScreenState } from '../catalogue';

const options = { path: '/tracks', startMs: Date.UTC(2026, 5, 20, 21, 5) };
const LONG_NAME =
  'Fjörd <&> "⛵" Round the Rock and home again with the whole crew, two reefs and a following sea';

const start = (device) => device.run(({ app }) => app.services.tracks.startRecording());
const stop = (device) => device.run(({ app }) => app.services.tracks.stopRecording());
const open = (device) => device.page.getByTestId('track-row').first().click();
const charted = (device) => device.page.getByTestId('plotting-sheet').waitFor({ state: 'hidden' });

async function record(device, seconds, name?) {
  await start(device);
  await device.advance(seconds * 0.6);
  await device.run(({ app: { services, stores } }, chosen) => {
    if (chosen) return services.tracks.rename(stores.tracks.getState().recording.id, chosen);
    services.mob.press();
    services.mob.cancel(stores.mob.getState().events[0].id);
  }, name);
  await device.advance(seconds * 0.4);
  await stop(device);
}

async function detail(device, seconds = 60) {
  await record(device, seconds);
  await open(device);
  await device.page.getByTestId('speed-chart').waitFor();
}

const fromDetail = (button) => async (device) => {
  await detail(device);
  await device.press(button);
};

async function picture(device) {
  await detail(device, 2700);
  await device.press('Share image');
  await device.page.getByTestId('picture').waitFor();
}

export const states: ScreenState[] = [
  { name: 'empty', options },
  { name: 'denied', options: { ...options, grants: { location: 'denied' } } },
  {
    name: 'list',
    options,
    async reach(device) {
      await record(device, 1500, 'Beat to the Gate');
      await record(device, 600, LONG_NAME);
      await record(device, 900);
      await start(device);
      await device.advance(600);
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
      await detail(device, 2700);
      await device.page.getByTestId('speed-chart').click();
    },
    settle: charted,
  },
  {
    name: 'too short',
    options,
    async reach(device) {
      await record(device, 0, 'False start');
      await open(device);
    },
    settle: charted,
  },
  {
    name: 'unreadable',
    options,
    async reach(device) {
      await record(device, 60);
      await device.run(async ({ app }) => {
        await app.services.tracks.settled();
        await app.adapters.files.remove(app.stores.tracks.getState().tracks[0].pointsFile);
      });
      await open(device);
      await device.page.getByText('cannot be read').waitFor();
    },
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
        stores.tracks.setState(({ tracks }) => ({ exporting: { id: tracks[0].id, share: 0.4 } })),
      );
    },
  },
  { name: 'picture', options, reach: picture },
  { name: 'plain picture', options: { ...options, set: { chartToken: 'missing' } }, reach: picture },
];
