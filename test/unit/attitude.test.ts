import { readFileSync } from 'node:fs';

import { earthField } from '../../src/domain/variation';
import { sampleOf, sense } from '../support/motion';
import { BAY, startHarness } from '../support/harness';

async function held(pace = 'digits', options = {}) {
  const harness = await startHarness(options);
  return Object.assign(harness, { release: harness.services.attitude.hold(pace) });
}

function changesOf(harness) {
  const states = [];
  harness.app.stores.attitude.subscribe((state) => states.push(state));
  return states;
}

describe('the sensors', () => {
  test('run only while held and in the foreground, at the quickest pace asked', async () => {
    const harness = await startHarness();
    expect(harness.outputs.motionIntervalMs).toBeNull();
    const digits = harness.services.attitude.hold('digits');
    const smooth = harness.services.attitude.hold('smooth');
    expect(harness.outputs.motionIntervalMs).toBe(50);
    smooth();
    smooth();
    expect(harness.outputs.motionIntervalMs).toBe(200);
    await harness.set({ foreground: false });
    expect(harness.outputs.motionIntervalMs).toBeNull();
    await harness.set({ foreground: true });
    expect(harness.outputs.motionIntervalMs).toBe(200);
    digits();
    expect(harness.outputs.motionIntervalMs).toBeNull();
  });

  test.each([
    ['fall silent', (harness) => harness.wait(3), 'noCompass'],
    ['are released', (harness) => (harness.release(), harness.wait(3)), 'waiting'],
    ['go to the background', (harness) => harness.set({ foreground: false }), 'waiting'],
  ])('leave no reading behind when they %s', async (_, end, headingQuality) => {
    const harness = await held();
    await sense(harness, 1, { hdgMagDeg: 123.4, heelDeg: -12.2, tiltDeg: 45 });
    expect(harness.state('attitude')).toMatchObject({ hdgMagDeg: 123, heelDeg: -12 });
    await end(harness);
    expect(harness.state('attitude')).toMatchObject({
      hdgMagDeg: null,
      heelDeg: null,
      headingQuality,
    });
  });

  test('stay reported as missing when another screen takes over the hold', async () => {
    const harness = await held();
    await harness.wait(3);
    harness.release();
    harness.services.attitude.hold('smooth');
    await harness.wait(1);
    expect(harness.state('attitude').headingQuality).toBe('noCompass');
  });

  test('are not upset by a sample with no gravity', async () => {
    const harness = await held();
    for (const x of [0, NaN, Infinity])
      harness.fakeDevice.sensors.emit({ ...sampleOf(), gravity: { x, y: 0, z: 0 } });
    await sense(harness, 0.1, { hdgMagDeg: 10 });
    expect(harness.state('attitude')).toMatchObject({ hdgMagDeg: 10, heelDeg: 0 });
  });

  test('give heel alone on a phone with no compass', async () => {
    const harness = await held();
    await sense(harness, 1, { heelDeg: 8, compass: false });
    expect(harness.state('attitude')).toMatchObject({
      hdgMagDeg: null,
      heelDeg: 8,
      headingQuality: 'noCompass',
    });
  });
});

describe('the digits', () => {
  test('change at most twice a second, while a listener gets every sample', async () => {
    const harness = await held();
    const changes = changesOf(harness);
    const listener = jest.fn();
    harness.services.attitude.onAttitude(listener);
    await sense(harness, 10, (ms) => ({ hdgMagDeg: ms / 50 }));
    expect(changes).toHaveLength(20);
    expect(listener).toHaveBeenCalledTimes(200);
  });

  test('stand still through noise, at 000 too', async () => {
    const harness = await held();
    await sense(harness, 1, { hdgMagDeg: 359.9 });
    const changes = changesOf(harness);
    await sense(harness, 5, (ms) => ({
      hdgMagDeg: ms % 100 ? 2 : 358,
      heelDeg: ms % 100 ? 1 : -1,
    }));
    expect(changes).toEqual([]);
    expect(harness.state('attitude')).toMatchObject({ hdgMagDeg: 0, heelDeg: 0 });
  });
});

describe('interference', () => {
  test.each([
    { field: { strengthUt: 90 }, located: false, warns: true },
    { field: { strengthUt: 12 }, located: false, warns: true },
    { field: { strengthUt: 0 }, located: false, warns: true },
    { field: { strengthUt: 65 }, located: false, warns: false },
    { field: { strengthUt: 65 }, located: true, warns: true },
    { field: { dipDeg: 30 }, located: true, warns: true },
    { field: { strengthUt: 52, dipDeg: 55 }, located: true, warns: false },
  ])('$field, position known: $located', async ({ field, located, warns }) => {
    const harness = await held();
    if (located) harness.fix();
    await sense(harness, 1, field);
    expect(harness.state('attitude').headingQuality).toBe(warns ? 'interference' : 'good');
  });

  test('does not flicker, and ends soon after the field is sound', async () => {
    const harness = await held();
    await sense(harness, 1, { strengthUt: 120 });
    await sense(harness, 1);
    expect(harness.state('attitude').headingQuality).toBe('interference');
    await sense(harness, 2);
    expect(harness.state('attitude').headingQuality).toBe('good');
  });
});

describe('Set level', () => {
  const crooked = { tiltDeg: 60, leanDeg: 7 };

  test('zeroes a crooked mount, survives a restart, and has a reset with Undo', async () => {
    const harness = await held();
    await sense(harness, 2, crooked);
    harness.services.attitude.setLevel();
    await harness.restart();
    harness.services.attitude.hold('digits');
    await sense(harness, 1, { ...crooked, hdgMagDeg: 250, heelDeg: -20 });
    expect(harness.state('attitude')).toMatchObject({ hdgMagDeg: 250, heelDeg: -20 });

    harness.services.attitude.resetLevel();
    await sense(harness, 3, crooked);
    expect(harness.state('attitude').heelDeg).toBe(7);

    harness.state('notice').waiting.at(-1).action.run();
    await sense(harness, 3, crooked);
    expect(harness.state('attitude').heelDeg).toBe(0);
  });

  test('pressed twice, has an Undo that restores the level from before both', async () => {
    const harness = await held();
    await sense(harness, 2, crooked);
    harness.services.attitude.setLevel();
    harness.services.dismissNotice(harness.state('notice').waiting[0]);
    const expectedMount = harness.state('attitude').mount;

    await sense(harness, 2, { ...crooked, heelDeg: 15 });
    harness.services.attitude.setLevel();
    harness.services.attitude.setLevel();
    harness.state('notice').waiting.at(-1).action.run();

    expect(harness.state('attitude').mount).toEqual(expectedMount);
  });

  test('is tipped neither by where the phone just was nor by the finger', async () => {
    const harness = await held();
    await sense(harness, 2, { heelDeg: -30 });
    await sense(harness, 1, crooked);
    await sense(harness, 0.1, { ...crooked, heelDeg: 2 });
    harness.services.attitude.setLevel();
    await sense(harness, 3, crooked);
    expect(harness.state('attitude').heelDeg).toBe(0);
  });

  test('is refused while the sensors are silent', async () => {
    const harness = await held();
    await sense(harness, 1, crooked);
    await harness.wait(3);
    harness.services.attitude.setLevel();
    expect(harness.notices()).toEqual([expect.stringContaining('Level not set')]);
    expect(harness.state('attitude').mount).toBeNull();
  });

  test('is put aside while the phone is in the hand, and holds again in the mount', async () => {
    const harness = await held();
    await sense(harness, 1, crooked);
    harness.services.attitude.setLevel();
    await sense(harness, 3, { hdgMagDeg: 80 });
    expect(harness.state('attitude')).toMatchObject({ offMount: true, hdgMagDeg: 80, heelDeg: 0 });
    await sense(harness, 3, { ...crooked, hdgMagDeg: 40, heelDeg: 25 });
    expect(harness.state('attitude')).toMatchObject({
      offMount: false,
      hdgMagDeg: 40,
      heelDeg: 25,
    });
  });

  test('opens as the first release stored it', async () => {
    const attitude = readFileSync('test/fixtures/stored/v1/records/attitude.json', 'utf8');
    const harness = await held('digits', { records: { attitude } });
    await sense(harness, 1, { ...crooked, hdgMagDeg: 30, heelDeg: 10 });
    expect(harness.state('attitude')).toMatchObject({ hdgMagDeg: 30, heelDeg: 10 });
  });
});

describe('variation', () => {
  const variation = (harness) => harness.state('attitude').variationDeg;

  test('comes with the first fix, with no sensors, and from the last position after a restart', async () => {
    const harness = await startHarness();
    expect(variation(harness)).toBeNull();
    await harness.sail(1);
    expect(variation(harness)).toBeCloseTo(12.9, 0);
    await harness.restart();
    expect(variation(harness)).toBeCloseTo(12.9, 0);
  });

  test('is modelled again only after miles of sailing', async () => {
    const harness = await startHarness();
    await harness.sail(1);
    const changes = changesOf(harness);
    await harness.sail(300, { sogKn: 40 });
    expect(changes).toHaveLength(1);
  });

  test('is the manual value, zero included, until that is cleared', async () => {
    const harness = await startHarness();
    harness.at = { lat: 44.6, lon: -63.5 };
    harness.services.settings.change({ variationDeg: 0 });
    await harness.sail(1);
    expect(variation(harness)).toBe(0);
    harness.services.settings.change({ variationDeg: null });
    expect(variation(harness)).toBeCloseTo(-16.2, 0);
  });

  test('stays at the last value of the model once that has expired', () => {
    const last = earthField(BAY, Date.UTC(2029, 11, 31, 23));
    expect(last.expired).toBe(false);
    expect(earthField(BAY, Date.UTC(2034, 0))).toEqual({ ...last, expired: true });
    expect(earthField(BAY, 0)).toEqual(earthField(BAY, Date.UTC(2025, 0)));
  });
});
