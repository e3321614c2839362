import { offsetPosition, startUnderWay } from '../../support/navigation';

async function startFollowing(...offsets) {
  const harness = await startUnderWay();
  return Object.assign(harness, { route: await harness.followOffsets(...offsets) });
}

function getTargetName(harness) {
  const { points, targetIndex } = harness.getActiveRoute();
  return points[targetIndex].name;
}

test('following starts at the first point, even if another is nearer', async () => {
  const harness = await startFollowing([0, 1000], [0, 20]);
  await harness.sailM(20, 0);
  expect(getTargetName(harness)).toBe('A');
});

test('the target advances within 50 m', async () => {
  const harness = await startFollowing([0, 202], [500, 500]);
  await harness.sailM(150, 0);
  expect(getTargetName(harness)).toBe('A');
  await harness.sailM(5, 0);
  expect(getTargetName(harness)).toBe('B');
});

test.each([190, -190])('the target advances on passing abeam %d m to the east', async (eastM) => {
  const harness = await startFollowing([eastM, -1000], [eastM, 202], [1000, 500]);
  harness.services.navigation.selectNextPoint();
  await harness.sailM(200, 0);
  expect(getTargetName(harness)).toBe('B');
  await harness.sailM(5, 0);
  expect(harness.notices()).toEqual(['Passed: B']);
});

describe('passing abeam 210 m off', () => {
  async function passWide() {
    const harness = await startFollowing([210, -1000], [210, 200], [210, 2000]);
    harness.services.navigation.selectNextPoint();
    await harness.sailM(250, 0);
    return harness;
  }

  test('offers Next and keeps the target', async () => {
    const harness = await passWide();
    expect(harness.state('navigation').isPastTarget).toBe(true);
    expect(getTargetName(harness)).toBe('B');
  });

  test('and turning back reaches the point only at 50 m', async () => {
    const harness = await passWide();
    await harness.sailM(150, 103);
    expect(harness.arrivals).toEqual([]);
    await harness.sailM(25, 103);
    expect(harness.arrivals).toEqual(['B']);
  });
});

test.each([
  [100, ['A']],
  [300, []],
])('turning onto the next leg %d m inside a corner reaches %j', async (shortM, expected) => {
  const harness = await startFollowing([0, 500], [2000, 500]);
  await harness.sailM(500 - shortM, 0);
  await harness.sailM(100, 90);
  expect(harness.arrivals).toEqual(expected);
});

test('tacking on the layline near a corner does not advance', async () => {
  const harness = await startFollowing([0, 500], [2000, 500]);
  await harness.sailM(300, 0);
  await harness.sailM(170, 45);
  expect(harness.arrivals).toEqual([]);
});

test('a point passed during a gap of two minutes counts', async () => {
  const harness = await startFollowing([0, 300], [0, 3000]);
  await harness.sailM(20, 0);
  await harness.wait(119);
  harness.at = offsetPosition(0, 615);
  await harness.sailM(15, 0);
  expect(harness.arrivals).toEqual(['A']);
});

test('a repeated point does not hold the route up', async () => {
  const harness = await startFollowing([0, 200], [0, 200], [0, 1000]);
  await harness.sailM(160, 0);
  expect(getTargetName(harness)).toBe('C');
});

test.each([0, 2, 10])(
  'passing abeam also advances from a point %d m after the previous one',
  async (spacingM) => {
    const harness = await startFollowing([0, 0], [0, 502], [0, 502 + spacingM], [0, 2000]);
    await harness.sailM(150, 90);
    await harness.sailM(550, 0);
    expect(getTargetName(harness)).toBe('D');
  },
);

describe('a route that ends where it starts', () => {
  test('finishes only on the return', async () => {
    const harness = await startFollowing([0, 0], [0, 400], [0, 0]);
    await harness.sailM(300, 0);
    expect(harness.arrivals).toEqual(['A']);
    await harness.sailM(100, 0);
    await harness.sailM(360, 180);
    expect(harness.arrivals).toEqual(['A', 'B', 'C']);
  });

  test('does not finish at once even if all of it is within 50 m', async () => {
    const harness = await startFollowing([0, 0], [0, 45], [0, 0]);
    await harness.sailM(10, 0);
    expect(harness.getActiveRoute().finish).toBeNull();
  });
});

test.each([160, 220, 350])(
  'Previous holds after sailing %d m to a point at 200 m',
  async (runM) => {
    const harness = await startFollowing([0, 200], [0, 2000]);
    await harness.sailM(runM, 0);
    harness.services.navigation.selectPreviousPoint();
    await harness.sailM(30, 0);
    expect(getTargetName(harness)).toBe('A');
  },
);

test('Previous resumes the last leg of a finished route', async () => {
  const harness = await startFollowing([0, 100], [0, 300]);
  await harness.sailM(260, 0);
  harness.services.navigation.selectPreviousPoint();
  await harness.sailM(10, 0);
  expect(harness.getActiveRoute()).toMatchObject({ targetIndex: 1, finish: null });
});

test('Next on the last point ends the route', async () => {
  const harness = await startFollowing([0, 500], [0, 1000]);
  harness.services.navigation.selectNextPoint();
  harness.services.navigation.selectNextPoint();
  expect(harness.getActiveRoute()).toBeNull();
});

test('a fix that reaches no point leaves the stored route unchanged', async () => {
  const harness = await startFollowing([0, 500], [0, 1000]);
  await harness.wait(1);
  const expected = harness.getActiveRoute();
  await harness.sailM(200, 0);
  expect(harness.getActiveRoute()).toBe(expected);
});

describe('on the leg from B to C of the saved route', () => {
  async function startOnMiddleLeg() {
    const harness = await startFollowing([0, 0], [0, 100], [0, 1000], [0, 2000]);
    await harness.sailM(300, 0);
    return harness;
  }

  const EXTRA = { ...offsetPosition(300, 600), name: 'X' };

  test.each([
    ['inserting X on the leg', ([a, b, c, d]) => [a, b, EXTRA, c, d], 'X'],
    ['removing A', ([, ...rest]) => rest, 'C'],
    ['removing B', ([a, , c, d]) => [a, c, d], 'C'],
    ['removing C', ([a, b, , d]) => [a, b, d], 'D'],
    ['reversing it', (points) => [...points].reverse(), 'B'],
  ])('%s retargets the guidance', async (_, editPoints, expected) => {
    const harness = await startOnMiddleLeg();
    const { id, points } = harness.route;
    harness.services.routes.updateItem(id, { points: editPoints(points) });
    expect(getTargetName(harness)).toBe(expected);
  });

  test.each([
    ['the last passed point', ['B']],
    ['every passed point', ['B', 'A']],
    ['the target and the rest', ['D', 'C']],
  ])('Undo after removing %s restores the target', async (_, removedNames) => {
    const harness = await startOnMiddleLeg();
    const { id, points } = harness.route;
    const versions = [points];
    for (const removedName of removedNames) {
      versions.push(versions.at(-1).filter(({ name }) => name !== removedName));
    }
    for (const version of [...versions, ...versions.toReversed()]) {
      harness.services.routes.updateItem(id, { points: version });
    }
    expect(getTargetName(harness)).toBe('C');
  });

  test('Undo keeps a target that was chosen after the edit', async () => {
    const harness = await startOnMiddleLeg();
    const { id, points } = harness.route;
    harness.services.routes.updateItem(id, { points: points.slice(1) });
    harness.services.navigation.selectNextPoint();
    harness.services.routes.updateItem(id, { points });
    expect(getTargetName(harness)).toBe('D');
  });

  test('editing a later leg keeps the time to go', async () => {
    const harness = await startOnMiddleLeg();
    const { id, points } = harness.route;
    harness.services.routes.updateItem(id, { points: [...points, EXTRA] });
    expect(harness.getGuidance().timeToGoS).toBeCloseTo(140, -1);
  });

  test('editing a later leg 60 m short of C does not prevent the arrival there', async () => {
    const harness = await startOnMiddleLeg();
    const { id, points } = harness.route;
    await harness.sailM(640, 0);
    harness.services.routes.updateItem(id, { points: [...points, EXTRA] });
    await harness.sailM(20, 0);
    expect(getTargetName(harness)).toBe('D');
  });

  test('Undo after Stop includes an edit made meanwhile', async () => {
    const harness = await startOnMiddleLeg();
    const [a, b, , d] = harness.route.points;
    harness.services.navigation.stopNavigation();
    harness.services.routes.updateItem(harness.route.id, { points: [a, b, d] });
    harness.state('notice').waiting.at(-1).action.run();
    expect(getTargetName(harness)).toBe('D');
  });

  test('deleting it leaves the guidance running', async () => {
    const harness = await startOnMiddleLeg();
    harness.services.routes.deleteItem(harness.route.id);
    expect(getTargetName(harness)).toBe('C');
  });

  test('Undo after "Go to" resumes that leg', async () => {
    const harness = await startOnMiddleLeg();
    harness.services.navigation.goTo(EXTRA);
    harness.state('notice').waiting.at(-1).action.run();
    expect(getTargetName(harness)).toBe('C');
  });
});
