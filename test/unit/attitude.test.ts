import { readFileSync } from 'node:fs';

import { earthField } from '../../src/domain/variation';
import { sampleOf, sense } from '../support/motion';
import { BAY, startRig } from '../support/rig';

async function held(pace = 'digits', options = {}) {
  const rig = await startRig(options);
  return Object.assign(rig, { release: rig.services.attitude.hold(pace) });
}

function changesOf(rig) {
  const states = [];
  rig.app.stores.attitude.subscribe((state) => states.push(state));
  return states;
}

describe('the sensors', () => {
  test('run only while held and in the foreground, at the quickest pace asked', async () => {
    const rig = await startRig();
    expect(rig.outputs.motionIntervalMs).toBeNull();
    const digits = rig.services.attitude.hold('digits');
    const smooth = rig.services.attitude.hold('smooth');
    expect(rig.outputs.motionIntervalMs).toBe(50);
    smooth();
    smooth();
    expect(rig.outputs.motionIntervalMs).toBe(200);
    await rig.set({ foreground: false });
    expect(rig.outputs.motionIntervalMs).toBeNull();
    await rig.set({ foreground: true });
    expect(rig.outputs.motionIntervalMs).toBe(200);
    digits();
    expect(rig.outputs.motionIntervalMs).toBeNull();
  });

  test.each([
    ['fall silent', (rig) => rig.wait(3), true],
    ['are released', (rig) => (rig.release(), rig.wait(3)), false],
    ['go to the background', (rig) => rig.set({ foreground: false }), false],
  ])('leave no reading behind when they %s', async (_, end, noCompass) => {
    const rig = await held();
    await sense(rig, 1, { hdgMagDeg: 123.4, heelDeg: -12.2, tiltDeg: 45 });
    expect(rig.state('attitude')).toMatchObject({ hdgMagDeg: 123, heelDeg: -12 });
    await end(rig);
    expect(rig.state('attitude')).toMatchObject({ hdgMagDeg: null, heelDeg: null, noCompass });
  });

  test('stay reported as missing when another screen takes over the hold', async () => {
    const rig = await held();
    await rig.wait(3);
    rig.release();
    rig.services.attitude.hold('smooth');
    await rig.wait(1);
    expect(rig.state('attitude').noCompass).toBe(true);
  });

  test('are not upset by a sample with no gravity', async () => {
    const rig = await held();
    for (const x of [0, NaN, Infinity])
      rig.handset.sensors.emit({ ...sampleOf(), gravity: { x, y: 0, z: 0 } });
    await sense(rig, 0.1, { hdgMagDeg: 10 });
    expect(rig.state('attitude')).toMatchObject({ hdgMagDeg: 10, heelDeg: 0 });
  });

  test('give heel alone on a phone with no compass', async () => {
    const rig = await held();
    await sense(rig, 1, { heelDeg: 8, compass: false });
    expect(rig.state('attitude')).toMatchObject({
      hdgMagDeg: null,
      heelDeg: 8,
      noCompass: true,
      interference: false,
    });
  });
});

describe('the digits', () => {
  test('change at most twice a second, while a listener gets every sample', async () => {
    const rig = await held();
    const changes = changesOf(rig);
    const listener = jest.fn();
    rig.services.attitude.onAttitude(listener);
    await sense(rig, 10, (ms) => ({ hdgMagDeg: ms / 50 }));
    expect(changes).toHaveLength(20);
    expect(listener).toHaveBeenCalledTimes(200);
  });

  test('stand still through noise, at 000 too', async () => {
    const rig = await held();
    await sense(rig, 1, { hdgMagDeg: 359.9 });
    const changes = changesOf(rig);
    await sense(rig, 5, (ms) => ({ hdgMagDeg: ms % 100 ? 2 : 358, heelDeg: ms % 100 ? 1 : -1 }));
    expect(changes).toEqual([]);
    expect(rig.state('attitude')).toMatchObject({ hdgMagDeg: 0, heelDeg: 0 });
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
    const rig = await held();
    if (located) rig.fix();
    await sense(rig, 1, field);
    expect(rig.state('attitude').interference).toBe(warns);
  });

  test('does not flicker, and ends soon after the field is sound', async () => {
    const rig = await held();
    await sense(rig, 1, { strengthUt: 120 });
    await sense(rig, 1);
    expect(rig.state('attitude').interference).toBe(true);
    await sense(rig, 2);
    expect(rig.state('attitude').interference).toBe(false);
  });
});

describe('Set level', () => {
  const crooked = { tiltDeg: 60, leanDeg: 7 };

  test('zeroes a crooked mount, survives a restart, and has a reset with Undo', async () => {
    const rig = await held();
    await sense(rig, 2, crooked);
    rig.services.attitude.setLevel();
    await rig.restart();
    rig.services.attitude.hold('digits');
    await sense(rig, 1, { ...crooked, hdgMagDeg: 250, heelDeg: -20 });
    expect(rig.state('attitude')).toMatchObject({ hdgMagDeg: 250, heelDeg: -20 });

    rig.services.attitude.resetLevel();
    await sense(rig, 3, crooked);
    expect(rig.state('attitude').heelDeg).toBe(7);

    rig.state('notice').waiting.at(-1).action.run();
    await sense(rig, 3, crooked);
    expect(rig.state('attitude').heelDeg).toBe(0);
  });

  test('is tipped neither by where the phone just was nor by the finger', async () => {
    const rig = await held();
    await sense(rig, 2, { heelDeg: -30 });
    await sense(rig, 1, crooked);
    await sense(rig, 0.1, { ...crooked, heelDeg: 2 });
    rig.services.attitude.setLevel();
    await sense(rig, 3, crooked);
    expect(rig.state('attitude').heelDeg).toBe(0);
  });

  test('is refused while the sensors are silent', async () => {
    const rig = await held();
    await sense(rig, 1, crooked);
    await rig.wait(3);
    rig.services.attitude.setLevel();
    expect(rig.notices()).toEqual([expect.stringContaining('was not set')]);
    expect(rig.state('attitude').mount).toBeNull();
  });

  test('is put aside while the phone is in the hand, and holds again in the mount', async () => {
    const rig = await held();
    await sense(rig, 1, crooked);
    rig.services.attitude.setLevel();
    await sense(rig, 3, { hdgMagDeg: 80 });
    expect(rig.state('attitude')).toMatchObject({ offMount: true, hdgMagDeg: 80, heelDeg: 0 });
    await sense(rig, 3, { ...crooked, hdgMagDeg: 40, heelDeg: 25 });
    expect(rig.state('attitude')).toMatchObject({ offMount: false, hdgMagDeg: 40, heelDeg: 25 });
  });

  test('opens as the first release stored it', async () => {
    const attitude = readFileSync('test/fixtures/stored/v1/records/attitude.json', 'utf8');
    const rig = await held('digits', { records: { attitude } });
    await sense(rig, 1, { ...crooked, hdgMagDeg: 30, heelDeg: 10 });
    expect(rig.state('attitude')).toMatchObject({ hdgMagDeg: 30, heelDeg: 10 });
  });
});

describe('variation', () => {
  const variation = (rig) => rig.state('attitude').variationDeg;

  test('comes with the first fix, with no sensors, and from the last position after a restart', async () => {
    const rig = await startRig();
    expect(variation(rig)).toBeNull();
    await rig.sail(1);
    expect(variation(rig)).toBeCloseTo(12.9, 0);
    await rig.restart();
    expect(variation(rig)).toBeCloseTo(12.9, 0);
  });

  test('is modelled again only after miles of sailing', async () => {
    const rig = await startRig();
    await rig.sail(1);
    const changes = changesOf(rig);
    await rig.sail(300, { sogKn: 40 });
    expect(changes).toHaveLength(1);
  });

  test('is the manual value, zero included, until that is cleared', async () => {
    const rig = await startRig();
    rig.at = { lat: 44.6, lon: -63.5 };
    rig.services.settings.change({ variationDeg: 0 });
    await rig.sail(1);
    expect(variation(rig)).toBe(0);
    rig.services.settings.change({ variationDeg: null });
    expect(variation(rig)).toBeCloseTo(-16.2, 0);
  });

  test('stays at the last value of the model once that has expired', () => {
    const last = earthField(BAY, Date.UTC(2029, 11, 31, 23));
    expect(last.expired).toBe(false);
    expect(earthField(BAY, Date.UTC(2034, 0))).toEqual({ ...last, expired: true });
    expect(earthField(BAY, 0)).toEqual(earthField(BAY, Date.UTC(2025, 0)));
  });
});
