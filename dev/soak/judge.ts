import { createHistory, isSiren, type Heard } from './history';
import type { Truth } from './world';

export const FAULTS = [
  'drags that did not ring',
  'GPS losses that did not ring',
  'alarms that reached the watcher late',
  'dead boat phones that did not ring',
  'false alarms aboard',
  'false alarms on the watcher',
] as const;

type Fault = (typeof FAULTS)[number];

/** An acknowledgement buys two minutes, and the app may be restarting as they run out. */
const QUIET_S = 120 + 8;

/** Holds what the phones sound against the truth. It reads nothing of the apps' own state. */
export function createJudge() {
  const { ago, record } = createHistory();
  const faults: { fault: Fault; second: number }[] = [];
  const tried = { drags: 0, alarms: 0, relayRestarts: 0, deaths: 0 };
  const slowestS = { linkUp: 0, linkDown: 0 };
  let second = 0;
  let unforwardedSinceS: number | null = null;

  function demand(met: boolean, fault: Fault): void {
    if (!met) faults.push({ fault, second });
  }

  /** Whoever has just acknowledged "Link lost" is awake, and will be rung again. */
  const knowsLinkIsLost = () => ago('linkSiren') <= QUIET_S && ago('linkTrouble') <= 60;

  function judgeBoat(sound: string | null, startedSound: string | null): void {
    const wellOutsideS = Math.min(ago('within15M'), ago('blind'));
    if (wellOutsideS === 10) tried.drags += 1;
    if (wellOutsideS >= 10) {
      demand(sound === 'dragging' || ago('dragAcknowledged') <= QUIET_S, 'drags that did not ring');
    }
    if (ago('fixes') > 60 && ago('boatOff') > 0) {
      demand(isSiren(sound) || ago('noFixAcknowledged') <= QUIET_S, 'GPS losses that did not ring');
    }
    if (startedSound === 'dragging') demand(ago('seenNearOrOutside') <= 10, 'false alarms aboard');
    // With its clock wrong, a phone cannot tell live fixes from cached ones until the third batch.
    if (startedSound === 'no-fix') demand(ago('longBlind') <= 11, 'false alarms aboard');
    if (startedSound === 'warning') demand(ago('linkTrouble') <= 120, 'false alarms aboard');
  }

  /** A restart of the relay is no excuse for any sound. */
  function judgeWatcher(begun: string | null): void {
    const cutOff = ago('linkTrouble') <= 60;
    const boatRang = ago('boatSiren') < (cutOff ? Infinity : 70);
    if (begun === 'link-lost') demand(cutOff, 'false alarms on the watcher');
    else if (begun) demand(isSiren(begun) && boatRang, 'false alarms on the watcher');
    if (ago('boatAlive') !== 70) return;
    tried.deaths += 1;
    demand(knowsLinkIsLost(), 'dead boat phones that did not ring');
  }

  function judgeForwarding(waitedS: number): void {
    // A request that went missing just before the link came back is waited for some 12 s.
    const down = Math.min(ago('linkTrouble'), ago('relayDown')) <= waitedS + 12;
    const overdue = waitedS > (down ? 70 : 15);
    const followed = ago('watcherSiren') === 0 || (down && knowsLinkIsLost());
    if (!followed && !overdue) return;
    demand(!overdue, 'alarms that reached the watcher late');
    const link = down ? 'linkDown' : 'linkUp';
    slowestS[link] = Math.max(slowestS[link], waitedS);
    unforwardedSinceS = null;
  }

  function observe(truth: Truth, heard: Heard): void {
    const { aboard, ashore } = record(truth, heard);
    second = truth.second;
    if (ago('relayDown') === 1) tried.relayRestarts += 1;
    judgeBoat(heard.boat, aboard);
    judgeWatcher(ashore);
    if (isSiren(aboard)) {
      tried.alarms += 1;
      unforwardedSinceS ??= second;
    }
    if (unforwardedSinceS !== null) judgeForwarding(second - unforwardedSinceS);
  }

  return { observe, verdict: { faults, tried, slowestS } };
}

export type Verdict = ReturnType<typeof createJudge>['verdict'];
