import {
  SAMPLE_PERIOD_MS,
  type Anchorage,
  type AnchorageEvent,
  type AnchorageHeader,
  type AnchorageSample,
} from '../../domain/anchor/anchorage';
import type { BoatPosition } from '../../domain/anchor/boatPosition';
import type { TrailPoint } from '../../domain/anchor/trail';
import { isCoarseFix } from '../../domain/fix/fix';
import { distanceM } from '../../domain/geodesy';
import type { ServiceContext } from '../serviceContext';
import { createAnchorageJournal } from './anchorageJournal';

/** Samples are written in batches, to spare the flash. Events are written at once. */
const WRITE_PERIOD_MS = 120_000;
const MIN_GPS_GAP_MS = 30_000;
/** With no tick or fix for this long, the app was frozen or the phone was in deep sleep. */
const MIN_SUSPENSION_MS = 60_000;
/** A smaller change of the clock is too short to reorder two events. */
const MIN_CLOCK_SET_BACK_MS = 2000;

/** Records one running watch. */
export function createAnchorageRecorder(
  context: ServiceContext,
  initialHeader: Omit<AnchorageHeader, 'endedAtMs'>,
) {
  const { clock } = context.adapters;
  const journal = createAnchorageJournal(context, initialHeader.id);
  const createdAtMs = clock.nowMs();
  let { area } = initialHeader;
  let samples: AnchorageSample[] = [];
  let writtenAtMs = createdAtMs;
  let lastActiveMs = createdAtMs;
  let lastFixMs = createdAtMs;
  let wallOffsetMs = createdAtMs - clock.monoMs();
  /** The journal may end `MIN_GPS_GAP_MS` after its last sample, which a restart reads as a gap. */
  let isFixWriteDue = false;

  function createPart(events: AnchorageEvent[]): Anchorage {
    return { ...initialHeader, area, endedAtMs: clock.nowMs(), samples, events };
  }

  function writePart(events: AnchorageEvent[] = []): void {
    journal.appendPart(createPart(events));
    samples = [];
    writtenAtMs = clock.nowMs();
  }

  /** Stores the current time as the end of the watch, which a part of only samples does not. */
  const writeHeader = () => journal.appendPart({ ...createPart([]), samples: [] });

  const listGpsGaps = (wallMs: number, endMs: number): AnchorageEvent[] =>
    endMs - wallMs >= MIN_GPS_GAP_MS ? [{ type: 'gps-gap', wallMs, endMs }] : [];

  function recordClockSetBack(nowMs: number): void {
    const previousOffsetMs = wallOffsetMs;
    wallOffsetMs = nowMs - clock.monoMs();
    const setBackMs = Math.round(previousOffsetMs - wallOffsetMs);
    if (setBackMs < MIN_CLOCK_SET_BACK_MS) return;
    writePart();
    journal.appendClockSetBack(setBackMs, nowMs);
    writeHeader();
    lastFixMs -= setBackMs;
  }

  function recordActivity(): void {
    const nowMs = clock.nowMs();
    recordClockSetBack(nowMs);
    if (nowMs - lastActiveMs >= MIN_SUSPENSION_MS) {
      writePart([
        ...listGpsGaps(lastFixMs, lastActiveMs),
        { type: 'not-running', wallMs: lastActiveMs, endMs: nowMs },
      ]);
      lastFixMs = nowMs;
    }
    lastActiveMs = nowMs;
  }

  function addSample({ lat, lon, wallMs }: TrailPoint): void {
    const sample = { lat, lon, wallMs, distM: distanceM(area, { lat, lon }) };
    const last = samples.at(-1);
    const getPeriod = (point: TrailPoint) => Math.floor(point.wallMs / SAMPLE_PERIOD_MS);
    if (!last || getPeriod(last) !== getPeriod(sample)) samples.push(sample);
    else if (sample.distM > last.distM) samples[samples.length - 1] = sample;
  }

  function recordEvent(event: AnchorageEvent): void {
    recordActivity();
    writePart([event]);
    // The last sample can be up to `SAMPLE_PERIOD_MS` older than the last fix.
    isFixWriteDue = event.wallMs - lastFixMs >= MIN_GPS_GAP_MS - SAMPLE_PERIOD_MS;
  }

  return {
    id: initialHeader.id,
    journal,
    recordEvent,

    /** A coarse position does not end a gap in GPS. */
    recordCoarseFix(point: TrailPoint): void {
      recordActivity();
      addSample(point);
    },

    recordArea(newArea: AnchorageHeader['area']): void {
      area = newArea;
      recordEvent({ type: 'area', wallMs: clock.nowMs(), area });
    },

    recordFix(point: TrailPoint): void {
      recordActivity();
      addSample(point);
      const gaps = listGpsGaps(lastFixMs, point.wallMs);
      lastFixMs = Math.max(lastFixMs, point.wallMs);
      if (gaps.length > 0 || isFixWriteDue) writePart(gaps);
      isFixWriteDue = false;
    },

    handleTick(): void {
      recordActivity();
      journal.retryFailedWrite();
      const nowMs = clock.nowMs();
      if (nowMs - writtenAtMs < WRITE_PERIOD_MS) return;
      // Samples from before a gap in GPS do not show that the app has been running since.
      const isHeaderNeeded = samples.length > 0 && nowMs - lastFixMs >= MIN_GPS_GAP_MS;
      writePart();
      if (isHeaderNeeded) writeHeader();
    },

    /**
     * Continues the journal of an earlier process, and resolves to its samples. Call it first.
     * `recentTrail` and `savedPosition` are that process's last positions, which the file may lack.
     * `maxDistM` is the watch's own greatest distance, or 0 if it has none.
     */
    async resumeRecording(
      recentTrail: TrailPoint[],
      savedPosition: Omit<BoatPosition, 'monoMs'> | null,
      maxDistM: number,
    ): Promise<AnchorageSample[]> {
      const { startedAtMs } = initialHeader;
      const stored = await journal.readParts();
      if (context.isStopped()) return [];
      const keptMax = maxDistM > 0 ? { maxDistM } : {};
      if (!stored) {
        writePart([
          { type: 'area', wallMs: startedAtMs, area },
          {
            type: 'not-recorded',
            wallMs: startedAtMs,
            endMs: Math.max(startedAtMs, createdAtMs),
            ...keptMax,
          },
        ]);
        return [];
      }

      const storedFixMs = stored.samples.at(-1)?.wallMs ?? stored.startedAtMs;
      // A point from before the clock was set back can lie in the future.
      const isMissing = ({ wallMs }: TrailPoint) => wallMs > storedFixMs && wallMs <= createdAtMs;
      const missingPoints = recentTrail.filter(isMissing);
      const lastPosition = savedPosition && isMissing(savedPosition) ? savedPosition : null;
      // A coarse position shows that the app was running, but does not end a gap in GPS.
      if (lastPosition && !isCoarseFix(lastPosition)) missingPoints.push(lastPosition);
      const previousFixMs = missingPoints.at(-1)?.wallMs ?? storedFixMs;
      const recordedUntilMs = Math.min(createdAtMs, Math.max(previousFixMs, stored.endedAtMs));
      const stoppedAtMs = Math.max(recordedUntilMs, lastPosition?.wallMs ?? 0);
      // A gap in GPS that was open at the previous restart has been recorded up to that restart.
      const lastGapEndMs = stored.events.findLast((event) => 'endMs' in event)?.endMs ?? 0;
      const openGaps = listGpsGaps(Math.max(previousFixMs, lastGapEndMs), recordedUntilMs);
      // A change of area writes all samples so far, whose distances are from the previous anchor point.
      const areaChangedAtMs = stored.events.findLast(({ type }) => type === 'area')?.wallMs ?? 0;
      missingPoints.filter(({ wallMs }) => wallMs > areaChangedAtMs).forEach(addSample);
      writePart([
        ...openGaps.map((gap) => ({ ...gap, endMs: stoppedAtMs })),
        { type: 'not-running', wallMs: stoppedAtMs, endMs: createdAtMs, ...keptMax },
      ]);
      return stored.samples;
    },

    /** The watch so far, with a gap in GPS that is still open. */
    readAnchorage(): Promise<Anchorage | null> {
      recordActivity();
      return journal.readParts(createPart(listGpsGaps(lastFixMs, clock.nowMs())));
    },

    stopRecording(): void {
      recordActivity();
      writePart(listGpsGaps(lastFixMs, clock.nowMs()));
      writeHeader();
    },
  };
}

export type AnchorageRecorder = ReturnType<typeof createAnchorageRecorder>;
