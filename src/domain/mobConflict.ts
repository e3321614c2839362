import { distanceM } from './geodesy';
import {
  getReachM,
  MAX_DEAD_RECKONING_MS,
  MIN_DROPOUT_MS,
  MIN_TRUSTED_RUN_MS,
  type Observation,
} from './mobObservation';

/** Receiver noise can move a fix this far beyond the boat's reach. */
const CONFLICT_MARGIN_M = 20;
/** A run that lasts this many times as long as those that contradict it is not disputed. */
const DECISIVE_DURATION_RATIO = 2;

/** Consecutive good observations with neither a dropout nor a conflict between them. */
interface Run {
  first: Observation;
  last: Observation;
}

/** Fixes that agree with each other, but not with others around the same press. */
export interface Dispute {
  /** The disputed observations. */
  disputed: Observation[];
  /** The ends of the runs that contradict them. */
  opposing: Observation[];
  /** The position has since moved back, and enough fixes contradict `disputed` to discard it. */
  isRefuted: boolean;
}

/** Whether this boat could not have sailed from `from` to `to`, the later one. */
function isUnreachable(from: Observation, to: Observation): boolean {
  const offsetMs = to.offsetMs - from.offsetMs;
  const reachM = Math.min(getReachM({ ...from, offsetMs }), getReachM({ ...to, offsetMs }));
  return offsetMs <= MAX_DEAD_RECKONING_MS && distanceM(from, to) > reachM + CONFLICT_MARGIN_M;
}

/** `observations` are in time order. */
function splitIntoRuns(observations: Observation[]): Run[] {
  const runs: Run[] = [];
  for (const observation of observations) {
    const run = runs.at(-1);
    const continuesRun =
      run !== undefined &&
      observation.offsetMs - run.last.offsetMs <= MIN_DROPOUT_MS &&
      !isUnreachable(run.last, observation);
    if (continuesRun) run.last = observation;
    else runs.push({ first: observation, last: observation });
  }
  return runs;
}

const isBefore = (run: Run, other: Run) => run.first.offsetMs < other.first.offsetMs;

const listConflictingRuns = (run: Run, runs: Run[]): Run[] =>
  runs.filter(
    (other) =>
      other !== run &&
      (isBefore(run, other)
        ? isUnreachable(run.last, other.first)
        : isUnreachable(other.last, run.first)),
  );

const sumDurationsMs = (runs: Run[]): number =>
  runs.reduce((sumMs, { first, last }) => sumMs + last.offsetMs - first.offsetMs, 0);

const isInRun = ({ offsetMs }: Observation, { first, last }: Run) =>
  offsetMs >= first.offsetMs && offsetMs <= last.offsetMs;

/** Null if nothing contradicts `subject`, or enough fixes support it. `observations` are good and in time order. */
export function findDispute(subject: Observation, observations: Observation[]): Dispute | null {
  const runs = splitIntoRuns(observations);
  const run = runs.find((candidate) => isInRun(subject, candidate));
  if (!run) return null;

  const conflictingRuns = listConflictingRuns(run, runs);
  const conflictingMs = sumDurationsMs(conflictingRuns);
  const requiredMs = Math.min(MIN_TRUSTED_RUN_MS, DECISIVE_DURATION_RATIO * conflictingMs);
  // Only a run that also contradicts `other` counts as support against it.
  const opposingRuns = conflictingRuns.filter(
    (other) => sumDurationsMs(listConflictingRuns(other, runs)) < requiredMs,
  );
  if (opposingRuns.length === 0) return null;

  return {
    disputed: observations.filter((observation) => isInRun(observation, run)),
    opposing: opposingRuns.flatMap(({ first, last }) => [first, last]),
    isRefuted:
      conflictingMs >= MIN_TRUSTED_RUN_MS && opposingRuns.some((other) => isBefore(run, other)),
  };
}
