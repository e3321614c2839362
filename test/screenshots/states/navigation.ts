import { chartDrawn, chartRecord, pressAt } from '../../e2e/support/chart';
import { openList } from '../../e2e/support/navigation';
import type { ScreenState } from '../catalogue';

const BOAT = { lat: 37.8305, lon: -122.4435, headingDeg: 15, speedKn: 6, heelDeg: 0 };
const WAYPOINTS = [
  { name: 'Harding Rock', lat: 37.8345, lon: -122.439, note: 'Leave to port on the ebb.' },
  {
    name: 'Ayala Cove ⚓',
    lat: 37.8688,
    lon: -122.4358,
    note: 'Mud, 4 m.\nFerry wash until 17:00.',
  },
  {
    name: 'Fuel dock behind the second breakwater at the east marina',
    lat: 37.8075,
    lon: -122.433,
  },
  { name: 'Ålesund', lat: 62.4722, lon: 6.1495 },
];
const ROUTE = {
  name: 'To the cove',
  note: 'Leave on the flood.',
  points: [
    { lat: 37.829, lon: -122.4425 },
    WAYPOINTS[0],
    { lat: 37.86, lon: -122.452 },
    WAYPOINTS[1],
  ],
};

async function saveSamples(device) {
  await device.run(({ app }, drafts) => app.services.waypoints.addItems(drafts), WAYPOINTS);
  await device.run(({ app }, draft) => app.services.routes.addItem(draft), ROUTE);
  await device.advance(3);
}

async function followSampleRoute(device) {
  await saveSamples(device);
  await device.run(({ app }) => {
    const { navigation } = app.services;
    navigation.acceptNotice();
    navigation.followRoute(app.stores.routes.getState().items[0]);
    navigation.selectNextPoint();
  });
  await device.advance(20);
}

async function openSampleList(device, name) {
  await saveSamples(device);
  await openList(device, name);
}

async function openSampleRoute(device) {
  await openSampleList(device, 'Routes');
  await device.page.getByTestId('route-row').click();
}

const createState = (name, path, ...steps): ScreenState => ({
  name,
  options: { path, boat: BOAT, calm: true, records: chartRecord() },
  async reach(device) {
    for (const runStep of steps) await runStep(device);
  },
});

const createChartState = (name, path, ...steps): ScreenState => ({
  ...createState(name, path, ...steps),
  settle: chartDrawn,
});

/** On the smallest screens, the guidance pushes other tiles out of view. */
const createInstrumentsState = (name, ...steps): ScreenState => ({
  ...createState(name, '/', ...steps),
  mainContent: ['tile-guidance'],
});

const pressButton = (name) => (device) => device.press(name);

export const states: ScreenState[] = [
  createChartState('chart', '/chart', followSampleRoute),
  createChartState('first-use', '/chart', saveSamples, (device) =>
    device.run(({ app }, point) => app.services.navigation.goTo(point), WAYPOINTS[0]),
  ),
  createChartState('waypoint-card', '/chart', followSampleRoute, (device) =>
    pressAt(device, WAYPOINTS[0]),
  ),
  createInstrumentsState('instruments', followSampleRoute),
  createState('sheet', '/chart', followSampleRoute, pressButton('Navigation details')),
  createInstrumentsState('past-point', followSampleRoute, async (device) => {
    await device.place({ lat: 37.84, lon: -122.443 });
    await device.advance(4);
  }),
  createInstrumentsState('arrived', async (device) => {
    await device.run(({ app }, point) => app.services.navigation.goTo(point), {
      ...WAYPOINTS[2],
      lat: 37.831,
      lon: BOAT.lon,
    });
    await device.advance(5);
    await device.run(({ app }) => app.stores.notice.setState({ waiting: [] }));
  }),
  createInstrumentsState('no-fix', followSampleRoute, async (device) => {
    await device.set({ receiver: 'lost' });
    await device.advance(8);
  }),
  createState('compass', '/compass', followSampleRoute),
  createState('waypoints-empty', '/tracks', (device) => openList(device, 'Waypoints')),
  createState('waypoints', '/tracks', (device) => openSampleList(device, 'Waypoints')),
  createState('waypoint-edit', '/tracks', async (device) => {
    await openSampleList(device, 'Waypoints');
    await device.page.getByTestId('waypoint-row').first().click();
  }),
  createState('waypoint-error', '/tracks', async (device) => {
    await openSampleList(device, 'Waypoints');
    await device.press('New waypoint');
    await device.page.getByLabel('Latitude').fill('37 69.008 N');
    await device.press('Save');
  }),
  createState('waypoint-from-anchorage', '/anchor', async (device) => {
    await device.place({ speedKn: 0 });
    await device.advance(3);
    await device.run(({ app }) => (app.services.anchor.dropAnchor(), app.services.anchor.arm()));
    await device.advance(600);
    await device.run(({ app }) => app.services.anchor.disarm());
    await device.press('Save as waypoint');
  }),
  createState('routes-empty', '/tracks', (device) => openList(device, 'Routes')),
  createState('routes', '/tracks', followSampleRoute, (device) => openList(device, 'Routes')),
  createChartState('route', '/tracks', openSampleRoute),
  createState('route-name', '/tracks', openSampleRoute, pressButton('Name and note')),
  createChartState(
    'route-new',
    '/tracks',
    (device) => openList(device, 'Routes'),
    pressButton('New route'),
  ),
  createChartState('route-edit', '/tracks', openSampleRoute, pressButton('Edit')),
  createChartState('route-point', '/tracks', openSampleRoute, pressButton('Edit'), (device) =>
    pressAt(device, ROUTE.points[2]),
  ),
];
