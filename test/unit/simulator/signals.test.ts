import { readScenario } from '../../../dev/scenarios/fromDisk';
import { createSimulator } from '../../../dev/simulator';
import { distanceM } from '../../../src/domain/geodesy';
import { startHarness } from '../../support/harness';
import { startVoyage } from './voyage';

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

function samplesOfASecond(departure, motionIntervalMs = 200) {
  const { fakeDevice, run } = startVoyage('at-rest', departure);
  const samples = [];
  fakeDevice.sensors.on((sample) => samples.push(sample));
  fakeDevice.outputs.setState({ motionIntervalMs });
  run(1);
  return samples;
}

async function attitudeInApp(departure) {
  const harness = await startHarness();
  createSimulator(harness.fakeDevice, readScenario('at-rest'), departure);
  harness.services.attitude.hold('digits');
  await harness.wait(5);
  return harness.state('attitude');
}

describe('the receiver', () => {
  test('errs by a few metres that wander slowly, mostly within the accuracy that it claims', () => {
    const track = startVoyage('at-rest').run(3600);
    const errorsM = track.map((at) => distanceM(at, at.fix));
    expect(mean(errorsM)).toBeGreaterThan(1.5);
    expect(mean(errorsM)).toBeLessThan(3);
    expect(mean(track.slice(1).map(({ fix }, i) => distanceM(fix, track[i].fix)))).toBeLessThan(
      0.6,
    );
    expect(mean(track.map(({ fix }, i) => Number(errorsM[i] < fix.accM)))).toBeGreaterThan(0.68);
  });

  test('throws just as many wild fixes as asked', () => {
    const { simulator, run } = startVoyage('at-rest');
    simulator.throwFixes(2);
    expect(run(3).map((at) => distanceM(at, at.fix) > 300)).toEqual([true, true, false]);
  });

  test('follows the helm', () => {
    const { simulator, run } = startVoyage('at-rest', { set: { receiver: 'perfect' } });
    simulator.steer({ headingDeg: 20 });
    simulator.steer({ speedKn: 5 });
    const track = run(60);
    expect(track[2].headingDeg).toBeCloseTo(318);
    expect(track[59].fix).toMatchObject({ cogDeg: expect.closeTo(20), sogKn: expect.closeTo(5) });
  });
});

describe('the sensors', () => {
  test.each([
    [null, 0],
    [200, 5],
    [50, 20],
  ])('asked for a sample every %s ms, give %i a second', (intervalMs, count) => {
    expect(samplesOfASecond({}, intervalMs)).toHaveLength(count);
  });

  test.each([
    ['flat', 0, 0, [0, 0, -9.81]],
    ['flat', 0, 30, [4.9, 0, -8.5]],
    ['upright', 0, 0, [0, -9.81, 0]],
    ['upright', 90, 0, [-9.81, 0, 0]],
  ])('feel gravity in a phone %s, turned %i°, at %i° of heel', (mount, screenDeg, heelDeg, xyz) => {
    const set = { mount, screenDeg, compass: 'perfect' };
    const [{ gravity }] = samplesOfASecond({ boat: { heelDeg }, set });
    expect(Object.values(gravity)).toEqual(xyz.map((part) => expect.closeTo(part, 1)));
  });

  test.each(
    ['flat', 'tilted', 'upright'].flatMap((mount) => [
      [mount, 0],
      [mount, 270],
    ]),
  )(
    'of a phone %s, turned %i°, give the app the boat’s heading and heel',
    async (mount, screenDeg) => {
      const boat = { headingDeg: 113, heelDeg: -22 };
      const attitude = await attitudeInApp({ boat, set: { mount, screenDeg, compass: 'perfect' } });
      expect(attitude).toMatchObject({ hdgMagDeg: 100, heelDeg: -22, headingQuality: 'good' });
    },
  );

  test.each([
    ['disturbed', { headingQuality: 'interference' }],
    ['none', { headingQuality: 'noCompass', hdgMagDeg: null }],
  ])('with the compass %s, make the app say so', async (compass, shown) => {
    expect(await attitudeInApp({ set: { compass } })).toMatchObject(shown);
  });
});
