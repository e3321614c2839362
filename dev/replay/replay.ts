import type { LatLon } from '../../src/domain/geodesy';
import { computeGuidance } from '../../src/domain/navigation/guidance';
import type { RouteDraft } from '../../src/domain/navigation/route';
import { getAverageKn } from '../../src/domain/track/totals';
import { formatSpeed, formatConvertedDirection } from '../../src/presentation/quantities';
import type { Stores } from '../../src/store';
import type { PositionState } from '../../src/store/positionStore';
import { createHeadlessAdapters } from '../headless';
import { createFakeDevice } from '../headless/fakeDevice';
import { launchApp } from '../headless/launch';
import { hasPosition, type BlankRow, type LogRow } from '../logs/readLog';
import { scheduleRows } from '../logs/scheduleRows';
import { createLogClock } from './logClock';

export interface AnchorCircle extends LatLon {
  radiusM: number;
}

interface ReplayOptions {
  /** MOB is pressed after the row with this time, or at this time if it falls between two rows. */
  mobTimeMs?: number;
  /** Followed from the first row. */
  route?: RouteDraft;
}

/** What the SOG and COG tiles show in knots and degrees true. Empty for `---`. */
function formatReading({ fix }: PositionState) {
  const { sogKn = null, cogDeg = null } = fix ?? {};
  return {
    sogKn: sogKn === null ? '' : formatSpeed(sogKn, 'kn').digits,
    cogDeg:
      cogDeg === null
        ? ''
        : String(parseInt(formatConvertedDirection(cogDeg, 'true', 'true', 0).digits)),
  };
}

const roundTo = (value: number, decimals: number) => Number(value.toFixed(decimals));

/** The guidance in degrees true and metres. Null where its card shows `---`. */
function readGuidance(stores: Stores) {
  const { fix, live } = stores.position.getState();
  const { activeRoute } = stores.navigation.getState();
  const { bearingDeg, distanceM, xteM } = computeGuidance(activeRoute, live ? fix : null, null);
  return {
    bearingDeg: bearingDeg && roundTo(bearingDeg, 1) % 360,
    distanceM: distanceM && roundTo(distanceM, 1),
    xteM: xteM && roundTo(xteM, 1),
  };
}

/** Records a log with the app's own services and default settings, on the log's clock. */
export async function replay(
  rows: readonly (LogRow | BlankRow)[],
  anchor?: AnchorCircle,
  { mobTimeMs, route }: ReplayOptions = {},
) {
  const schedule = scheduleRows(rows);
  const { clock, advanceToTime, advanceToRow } = createLogClock(schedule);
  const fakeDevice = createFakeDevice(clock);
  const adapters = createHeadlessAdapters(fakeDevice);
  const { ready, services, stores } = launchApp(fakeDevice, adapters);
  await ready;
  await services.permissions.refresh();

  const alarms: { t: string; cause: string }[] = [];
  if (anchor) {
    stores.anchor.subscribe(({ watch }) => {
      if (watch?.state === 'alarm' && watch.cause && watch.cause !== alarms.at(-1)?.cause) {
        alarms.push({ t: new Date(clock.nowMs()).toISOString(), cause: watch.cause });
      }
    });
    services.anchor.placeAnchor({ lat: anchor.lat, lon: anchor.lon });
    services.anchor.setRadius(anchor.radiusM);
    services.anchor.arm();
  }

  const arrivals: { t: string; name: string }[] = [];
  if (route) {
    services.navigation.onArrival(({ timeMs, name }) =>
      arrivals.push({ t: new Date(timeMs).toISOString(), name }),
    );
    services.navigation.followRoute(services.routes.createItem(route));
  }

  services.tracks.startRecording();
  const mobRowIndex = rows.findIndex(
    ({ timeMs }, index) => timeMs === mobTimeMs && rows[index + 1]?.timeMs !== mobTimeMs,
  );
  let pendingPressMs = mobRowIndex < 0 ? mobTimeMs : undefined;

  function pressMobIfDue(untilMs: number): void {
    if (pendingPressMs === undefined || pendingPressMs >= untilMs) return;
    advanceToTime(pendingPressMs);
    pendingPressMs = undefined;
    services.mob.press();
  }

  const readings = [];
  for (const [index, entry] of schedule.entries()) {
    pressMobIfDue(entry.arrivalMs);
    advanceToRow(entry, index);
    if (hasPosition(entry.row)) fakeDevice.gps.emit([entry.row]);
    if (index === mobRowIndex) services.mob.press();
    readings.push({
      ...formatReading(stores.position.getState()),
      ...(route && readGuidance(stores)),
    });
  }
  pressMobIfDue(Infinity);
  const [mob] = stores.mob.getState().events;
  if (anchor) services.anchor.disarm();
  services.tracks.stopRecording();
  await services.tracks.waitUntilIdle();

  const [track] = stores.tracks.getState().tracks;
  if (!track) throw new Error('Recording did not start.');

  return {
    figures: {
      points: track.points,
      segments: track.segments,
      distanceNm: roundTo(track.distanceNm, 5),
      avgKn: roundTo(getAverageKn(track), 3),
      maxSogKn: roundTo(track.maxSogKn, 3),
      ...(anchor && { alarms }),
      ...(route && { arrivals }),
      ...(mob && { mob: { lat: mob.lat, lon: mob.lon, approximate: mob.approximate } }),
    },

    /** One for each of `rows`. */
    readings,

    /** The file that Export GPX hands to the share sheet. Rejects with the app's own message. */
    async exportGpx(): Promise<string> {
      await services.tracks.exportGpx(track.id);
      const [offer] = adapters.share.offered;
      const gpx = offer && (await adapters.files.read(offer.path));
      if (!gpx) throw new Error(stores.notice.getState().waiting.at(-1)?.text);
      return gpx;
    },
  };
}
