import { createManualClock } from '../../../dev/headless/clock';
import { createHandset } from '../../../dev/headless/handset';
import { readScenario } from '../../../dev/scenarios/fromDisk';
import { createSimulator } from '../../../dev/simulator';

/** A scenario on a handset with no app. `run` returns the truth and the fix of each second. */
export function startVoyage(name, departure = {}) {
  const clock = createManualClock();
  const handset = createHandset(clock);
  const simulator = createSimulator(handset, readScenario(name), departure);
  let fix = null;
  handset.gps.on((fixes) => ([fix] = fixes));

  const run = (seconds) =>
    Array.from({ length: seconds }, () => {
      fix = null;
      clock.advance(1000);
      return { ...simulator.truth(), fix };
    });
  return { clock, handset, simulator, run };
}
