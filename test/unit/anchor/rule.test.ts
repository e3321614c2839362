import fc from 'fast-check';

import { applyFix, applyTick, createArmedState } from '../../../src/domain/anchor/rule';
import { getFixSide } from '../../../src/domain/anchor/zone';
import { destination } from '../../../src/domain/geodesy';
import { BAY, settle } from '../../support/harness';
import { anchored } from './anchored';

const DRAGGING = { state: 'alarm', cause: 'dragging' };
const NO_FIX = { state: 'alarm', cause: 'no-fix' };

/** The state after each `[timeMs, distM, accM]`. */
function listStatesAfter(fixes, { anchor = BAY, confirmS = 0 } = {}) {
  let alarmState = createArmedState(0);
  return fixes.map(([timeMs, distM, accM = 4]) => {
    const fix = { ...destination(anchor, 90, distM), timeMs, monoMs: 0, accM };
    alarmState = applyTick(applyFix(alarmState, { ...anchor, radiusM: 40, confirmS }, fix), 0);
    return alarmState.state;
  });
}

const findAlarmIndex = (...args) => listStatesAfter(...args).indexOf('alarm');
const createFixesEachSecond = (...distances) => distances.map((distM, i) => [i * 1000, distM]);

describe('evaluating fixes', () => {
  test.each([
    [40, 30, 'inside'],
    [40.1, 30, 'outside'],
    [41, null, 'outside'],
    [9, 31, 'inside'],
    [10, 31, null],
    [71, 31, null],
    [72, 31, 'outside'],
    [0, 2000, null],
  ])('%s m off, accurate to %s m, is %s of a 40 m circle', (distM, accM, side) => {
    expect(getFixSide(distM, accM, 40)).toBe(side);
  });

  test('it rings at the first three consecutive fixes outside, and at nothing less', () => {
    fc.assert(
      fc.property(fc.array(fc.boolean(), { maxLength: 40 }), (outside) => {
        const third = outside.findIndex((out, i) => out && outside[i - 1] && outside[i - 2]);
        expect(
          findAlarmIndex(createFixesEachSecond(...outside.map((out) => (out ? 900 : 39)))),
        ).toBe(third);
      }),
      { seed: 5 },
    );
  });

  test('fixes under 0.8 s apart count as one', () => {
    const fiveASecond = Array.from({ length: 12 }, (_, i) => [i * 200, 60]);
    expect(fiveASecond[findAlarmIndex(fiveASecond)][0]).toBe(1600);
  });

  test('a coarse fix neither adds to the count nor starts it again', () => {
    const fixes = createFixesEachSecond(60, 60, 60, 60);
    fixes[2].push(100);
    expect(findAlarmIndex(fixes)).toBe(3);
  });

  test('it continues counting when the receiver’s clock goes back', () => {
    expect(findAlarmIndex([[9e6, 60], ...createFixesEachSecond(60, 60)])).toBe(2);
  });

  test('a circle across 180° is still one circle', () => {
    const anchor = { lat: -16.8, lon: 179.9999 };
    expect(findAlarmIndex(createFixesEachSecond(39, 39, 39, 41, 41, 41), { anchor })).toBe(5);
  });

  test('a confirmation time ignores a shorter excursion', () => {
    const outside = (seconds) => Array(seconds + 1).fill(60);
    expect(
      findAlarmIndex(createFixesEachSecond(...outside(14), 10, ...outside(15)), { confirmS: 15 }),
    ).toBe(31);
  });

  test('a clock that jumps ahead does not complete the confirmation time', () => {
    expect(findAlarmIndex([...createFixesEachSecond(60, 60), [9e6, 60]], { confirmS: 15 })).toBe(
      -1,
    );
  });

  test('the confirmation time comes from Settings', async () => {
    const harness = await anchored();
    harness.app.stores.settings.setState({ anchorConfirmS: 10 });
    await harness.lie(30, 10);
    expect(harness.watch().state).toBe('armed');
    await harness.lie(30, 1);
    expect(harness.watch()).toMatchObject(DRAGGING);
  });

  test('it counts jumps that the instruments drop', async () => {
    const harness = await anchored();
    for (const distM of [500, 1500, 2500]) await harness.lie(distM, 1);
    expect(harness.watch()).toMatchObject({ ...DRAGGING, maxDistM: 0 });
    expect(harness.state('anchor').boatPosition).toMatchObject(harness.at);
  });

  test('an excursion inside one late batch rings', async () => {
    const harness = await anchored();
    await harness.wait(30);
    const batch = [5, 25, 26, 25, 5].map((distM, i) => ({
      ...destination(BAY, 0, distM),
      timeMs: harness.clock.nowMs() - 20_000 + i * 1000,
      accM: 4,
    }));
    harness.fakeDevice.gps.emit(batch.reverse());
    await settle();
    expect(harness.outputs.sound).toBe('dragging');
  });
});

describe('no fix', () => {
  test.each([
    ['no fixes', (harness, seconds) => harness.wait(seconds)],
    ['only coarse fixes', (harness, seconds) => harness.lie(0, seconds, { accM: 65 })],
  ])('it rings after 60 s of %s', async (_, pass) => {
    const harness = await anchored();
    await pass(harness, 59);
    expect(harness.watch().state).toBe('armed');
    await pass(harness, 1);
    expect(harness.watch()).toMatchObject(NO_FIX);
    expect(harness.outputs.sound).toBe('no-fix');
  });

  test('a cached fix from before arming does not bring the deadline forward', () => {
    const cachedFix = { ...BAY, timeMs: 0, monoMs: -600_000, accM: 4 };
    const alarmState = applyFix(
      createArmedState(0),
      { ...BAY, radiusM: 40, confirmS: 0 },
      cachedFix,
    );
    expect(alarmState.fixDueMs).toBe(60_000);
  });

  test.each([
    [59_000, 'armed'],
    [70_000, 'alarm'],
  ])('with timers stopped, a fix measured after a gap of %s ms leaves it %s', (gapMs, state) => {
    const fix = { ...BAY, timeMs: gapMs, monoMs: gapMs, accM: 4 };
    expect(applyFix(createArmedState(0), { ...BAY, radiusM: 40, confirmS: 0 }, fix).state).toBe(
      state,
    );
  });

  test('a receiver that repeats one fix is giving none', async () => {
    const harness = await anchored();
    await harness.lie(0, 60, { timeMs: harness.clock.nowMs() });
    expect(harness.watch()).toMatchObject(NO_FIX);
  });
});

describe('ringing', () => {
  test('neither coming back inside nor losing GPS hides that the boat dragged', async () => {
    const harness = await anchored();
    await harness.lie(30, 3);
    await harness.lie(5, 200);
    await harness.wait(70);
    expect(harness.watch()).toMatchObject(DRAGGING);
    expect(harness.outputs.sound).toBe('dragging');
  });

  test('returning fixes do not silence it, and turn it to dragging if they are outside', async () => {
    const harness = await anchored();
    await harness.wait(60);
    await harness.lie(5, 10);
    expect(harness.outputs.sound).toBe('no-fix');
    await harness.lie(30, 3);
    expect(harness.outputs.sound).toBe('dragging');
  });
});

describe('acknowledged', () => {
  const causes = [
    { ...DRAGGING, go: (harness, seconds) => harness.lie(30, seconds) },
    { ...NO_FIX, go: (harness, seconds) => harness.wait(seconds) },
  ];

  async function acknowledged({ go }) {
    const harness = await anchored();
    await harness.lie(5, 5);
    await go(harness, 60);
    await harness.acknowledge();
    expect(harness.watch().state).toBe('acknowledged');
    return harness;
  }

  test.each(causes)('$cause rings again after 2 minutes while it holds', async (fault) => {
    const harness = await acknowledged(fault);
    await fault.go(harness, 119);
    expect(harness.outputs.sound).toBeNull();
    await fault.go(harness, 1);
    expect(harness.outputs.sound).toBe(fault.cause);
  });

  test.each(causes)('$cause ends with three fixes inside, and can ring anew', async (fault) => {
    const harness = await acknowledged(fault);
    await harness.lie(5, 2);
    expect(harness.watch().state).toBe('acknowledged');
    await harness.lie(5, 1);
    expect(harness.watch()).toMatchObject({ state: 'armed', cause: null });
    await fault.go(harness, 60);
    expect(harness.outputs.sound).toBe(fault.cause);
  });

  test('a late batch of old fixes does not cut the quiet after a loss of GPS short', async () => {
    const harness = await acknowledged(causes[1]);
    await harness.wait(30);
    const timesMs = [80, 79, 78].map((agoS) => harness.clock.nowMs() - agoS * 1000);
    harness.fakeDevice.gps.emit(timesMs.map((timeMs) => ({ ...BAY, timeMs, accM: 4 })));
    await harness.wait(1);
    expect(harness.watch()).toMatchObject({ state: 'acknowledged', cause: 'no-fix' });
  });

  test('a different cause rings at once', async () => {
    const harness = await acknowledged(causes[1]);
    await harness.lie(30, 3);
    expect(harness.watch()).toMatchObject(DRAGGING);
    await harness.acknowledge();
    await harness.wait(60);
    expect(harness.watch()).toMatchObject(NO_FIX);
    await harness.acknowledge();
    await harness.wait(100);
    expect(harness.outputs.sound).toBeNull();
  });

  test('a boat that hovers on the edge, never three fixes inside, rings again', async () => {
    const harness = await acknowledged(causes[0]);
    for (let s = 0; s < 122; s += 1) await harness.lie(s % 2 ? 19 : 21, 1);
    expect(harness.watch()).toMatchObject(DRAGGING);
  });
});
