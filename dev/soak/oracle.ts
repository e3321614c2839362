import { createHistory, isSiren, type Observation } from './history';
import type { PhoneObservation } from './phoneDriver';
import type { WorldState } from './world';

export const VIOLATION_KINDS = [
  'drags that did not ring',
  'GPS losses that did not ring',
  'alarms that reached the watcher late',
  'dead boat phones that did not ring',
  'boats silent too long in deep sleep or killed',
  'watchers silent too long in deep sleep',
  'false alarms aboard',
  'false alarms on the watcher',
  'false watchdog notifications',
] as const;

type ViolationKind = (typeof VIOLATION_KINDS)[number];

const SNOOZE_S = 120;
/** The app may be restarting when a snooze ends. */
const MAX_SNOOZE_S = SNOOZE_S + 8;
const WATCHDOG_TIMEOUT_S = 75;
/** A message can be delayed by 7 s on its way to the relay, and again on its way from it. */
const REMOTE_WATCHDOG_TIMEOUT_S = WATCHDOG_TIMEOUT_S + 15;
/** The time allowed for one new fix or message after wall time jumps ahead, plus one tick. */
const FIX_GRACE_S = 5 + 1;
const MESSAGE_GRACE_S = 15 + 1;

/** From the boat's siren to a sound on the watcher. */
export const FORWARDING_LIMITS_S = { linkUp: 15, linkDown: 70, asleep: REMOTE_WATCHDOG_TIMEOUT_S };

/** Compares what the phones sound with the true state. It reads nothing of the apps' own state. */
export function createOracle() {
  const { getAgeS, recordSecond } = createHistory();
  const violations: { kind: ViolationKind; second: number }[] = [];
  const counts = { drags: 0, alarms: 0, relayRestarts: 0, deaths: 0, wakeUps: 0, sleepTimeouts: 0 };
  const slowestS = { linkUp: 0, linkDown: 0, asleep: 0 };
  let second = 0;
  let outsideDeliveryCount = 0;
  let unforwardedSinceS: number | null = null;

  function assertThat(isMet: boolean, kind: ViolationKind): void {
    if (!isMet) violations.push({ kind, second });
  }

  /** A user who has just acknowledged "Link lost" is awake, and it will ring again. */
  const isLinkLossSnoozed = () =>
    getAgeS('linkSiren') <= MAX_SNOOZE_S && getAgeS('linkFault') <= 60;

  function checkDragging({ radiusM }: WorldState, { boat, fixDistancesM }: Observation): void {
    const isSnoozed = getAgeS('dragAcknowledged') <= MAX_SNOOZE_S;
    const hasInsideFix = fixDistancesM.some((distM) => distM <= radiusM);
    if (isSnoozed || hasInsideFix || boat.isKilled) outsideDeliveryCount = 0;
    else if (getAgeS('sameClockFixDelivery') === 0) outsideDeliveryCount += 1;

    const farOutsideS = Math.min(getAgeS('within15M'), getAgeS('noFixPossible'));
    if (farOutsideS === 10) counts.drags += 1;
    if (farOutsideS >= 10 || outsideDeliveryCount >= 3) {
      assertThat(boat.sound === 'dragging' || isSnoozed, 'drags that did not ring');
    }
  }

  function checkMissingFixes(boat: PhoneObservation): void {
    const acknowledgedAgeS = getAgeS('noFixAcknowledged');
    if (getAgeS('fixDelivery') > 60 && !boat.isKilled && getAgeS('boatAsleep') > FIX_GRACE_S + 1) {
      assertThat(
        isSiren(boat.sound) || acknowledgedAgeS <= MAX_SNOOZE_S,
        'GPS losses that did not ring',
      );
    }
    const evidenceAgeS = Math.min(
      getAgeS('fixDelivery'),
      getAgeS('boatSiren'),
      acknowledgedAgeS - SNOOZE_S,
    );
    if (evidenceAgeS === WATCHDOG_TIMEOUT_S && boat.isAsleep) counts.sleepTimeouts += 1;
    if (evidenceAgeS >= WATCHDOG_TIMEOUT_S) {
      assertThat(boat.isWatchdogSounding, 'boats silent too long in deep sleep or killed');
    }
  }

  function checkMissingMessages(watcher: PhoneObservation): void {
    if (getAgeS('boatAlive') === 70) {
      counts.deaths += 1;
      const hasJustSlept = getAgeS('watcherAsleep') <= MESSAGE_GRACE_S + 1;
      assertThat(isLinkLossSnoozed() || hasJustSlept, 'dead boat phones that did not ring');
    }
    const evidenceAgeS = Math.min(
      getAgeS('boatReachable'),
      getAgeS('watcherSiren'),
      getAgeS('linkSiren') - SNOOZE_S,
    );
    if (evidenceAgeS === REMOTE_WATCHDOG_TIMEOUT_S && watcher.isAsleep) counts.sleepTimeouts += 1;
    if (evidenceAgeS >= REMOTE_WATCHDOG_TIMEOUT_S) {
      assertThat(watcher.isWatchdogSounding, 'watchers silent too long in deep sleep');
    }
  }

  function checkFalseBoatAlarms(startedSound: string | null): void {
    if (startedSound === 'dragging') {
      assertThat(getAgeS('seenNearOrOutside') <= 10, 'false alarms aboard');
    } else if (startedSound === 'no-fix') {
      // A clock that is set forward cannot be told from deep sleep, so it shortens a gap in fixes.
      const isGraceOver = getAgeS('boatClockForward') <= getAgeS('verifiedFixDelivery');
      assertThat(getAgeS('longFixGap') <= 1 || isGraceOver, 'false alarms aboard');
    } else if (startedSound === 'warning') {
      assertThat(getAgeS('linkFault') <= 120, 'false alarms aboard');
    }
    if (getAgeS('boatWatchdogSilent') > 0) {
      const fixAgeS = getAgeS('verifiedFixDelivery');
      assertThat(
        fixAgeS >= 60 || getAgeS('boatClockForward') < fixAgeS,
        'false watchdog notifications',
      );
    }
  }

  /** A relay restart alone never justifies a sound. */
  function checkFalseWatcherAlarms(startedSound: string | null, isAfterSiren: boolean): void {
    const hadLinkFault = getAgeS('linkFault') <= 60;
    if (startedSound === 'link-lost') {
      const isGraceOver =
        getAgeS('watcherClockForward') <= MESSAGE_GRACE_S &&
        Math.min(getAgeS('relayDown'), getAgeS('networkGlitch')) <= 30;
      // "Link lost" is heard only once the boat's alarm, which outranks it, is acknowledged.
      const wasOutranked = isAfterSiren && getAgeS('linkFault') <= 300;
      assertThat(hadLinkFault || isGraceOver || wasOutranked, 'false alarms on the watcher');
    } else if (startedSound) {
      const hasBoatRung = getAgeS('boatSiren') < (hadLinkFault ? Infinity : 70);
      assertThat(isSiren(startedSound) && hasBoatRung, 'false alarms on the watcher');
    }
    if (getAgeS('watcherWatchdogSilent') > 0) {
      assertThat(
        hadLinkFault || getAgeS('watcherClockForward') <= 60,
        'false watchdog notifications',
      );
    }
  }

  function getLinkState(waitedS: number): keyof typeof slowestS {
    if (getAgeS('watcherAsleep') <= waitedS) return 'asleep';
    // A request that was lost just before the link came back takes about 12 s to time out.
    return Math.min(getAgeS('linkFault'), getAgeS('relayDown')) <= waitedS + 12
      ? 'linkDown'
      : 'linkUp';
  }

  function checkForwarding(watcher: PhoneObservation, waitedS: number): void {
    const linkState = getLinkState(waitedS);
    const isOverdue = waitedS > FORWARDING_LIMITS_S[linkState];
    const isUserAlerted =
      isSiren(watcher.sound) ||
      (linkState === 'asleep' && watcher.isWatchdogSounding) ||
      (linkState !== 'linkUp' && isLinkLossSnoozed());
    if (!isUserAlerted && !isOverdue) return;
    assertThat(!isOverdue, 'alarms that reached the watcher late');
    slowestS[linkState] = Math.max(slowestS[linkState], waitedS);
    unforwardedSinceS = null;
  }

  function checkSecond(world: WorldState, observation: Observation): void {
    const { boat, watcher } = observation;
    const startedSounds = recordSecond(world, observation);
    second = world.second;
    if (getAgeS('relayDown') === 1) counts.relayRestarts += 1;
    if (getAgeS('boatAsleep') === 1 || getAgeS('watcherAsleep') === 1) counts.wakeUps += 1;
    checkDragging(world, observation);
    checkMissingFixes(boat);
    checkMissingMessages(watcher);
    checkFalseBoatAlarms(startedSounds.boat);
    checkFalseWatcherAlarms(startedSounds.watcher, isSiren(watcher.acknowledgedSound));
    if (isSiren(startedSounds.boat)) {
      counts.alarms += 1;
      unforwardedSinceS ??= second;
    }
    if (unforwardedSinceS !== null) checkForwarding(watcher, second - unforwardedSinceS);
  }

  return { checkSecond, result: { violations, counts, slowestS } };
}

export type NightResult = ReturnType<typeof createOracle>['result'];
