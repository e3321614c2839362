import { createManualClock } from '../../../dev/headless/clock';
import { createFakeDevice } from '../../../dev/headless/fakeDevice';
import { readScenario } from '../../../dev/scenarios/fromDisk';
import { createSimulator } from '../../../dev/simulator';

/** A scenario on a fake device with no app. `run` returns the truth and the fix of each second. */
export function startVoyage(name, departure = {}) {
  const clock = createManualClock();
  const fakeDevice = createFakeDevice(clock);
  const simulator = createSimulator(fakeDevice, readScenario(name), departure);
  let fix = null;
  fakeDevice.gps.on((fixes) => ([fix] = fixes));

  const run = (seconds) =>
    Array.from({ length: seconds }, () => {
      fix = null;
      clock.advance(1000);
      return { ...simulator.truth(), fix };
    });
  return { clock, fakeDevice, simulator, run };
}
