import type { LatLon } from '../../src/domain/geodesy';
import { averageKn } from '../../src/domain/track/totals';
import { createHeadlessAdapters } from '../headless';
import { createManualClock } from '../headless/clock';
import { createHandset } from '../headless/handset';
import { launchApp } from '../headless/launch';
import { playLog } from '../logs/playLog';
import type { LogRow } from '../logs/readLog';

export interface AnchorCircle extends LatLon {
  radiusM: number;
}

/** Every second of a log is simulated, so a stray date must not be waited for. */
const LONGEST_LOG_DAYS = 62;

const rounded = (value: number, decimals: number) => Number(value.toFixed(decimals));

/** Records a log with the app's own services and default settings, on the log's clock. */
export async function replay(rows: [LogRow, ...LogRow[]], anchor?: AnchorCircle) {
  const startMs = rows[0].timeMs;
  const endMs = rows.reduce((latestMs, row) => Math.max(latestMs, row.timeMs), startMs);
  if (endMs - startMs > LONGEST_LOG_DAYS * 86_400_000) {
    const [from, to] = [startMs, endMs].map((timeMs) => new Date(timeMs).toISOString());
    throw new Error(`The log runs from ${from} to ${to}: over ${LONGEST_LOG_DAYS} days.`);
  }

  const clock = createManualClock(startMs);
  const handset = createHandset(clock);
  const adapters = createHeadlessAdapters(handset);
  const { ready, services, stores } = launchApp(handset, adapters);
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

  services.tracks.startRecording();
  playLog(rows, clock, (row) => handset.gps.emit([row]));
  clock.advance(endMs - startMs);
  if (anchor) services.anchor.disarm();
  services.tracks.stopRecording();
  await services.tracks.settled();

  const [track] = stores.tracks.getState().tracks;
  if (!track) throw new Error('Recording did not start.');

  return {
    figures: {
      points: track.points,
      segments: track.segments,
      distanceNm: rounded(track.distanceNm, 5),
      avgKn: rounded(averageKn(track), 3),
      maxSogKn: rounded(track.maxSogKn, 3),
      ...(anchor && { alarms }),
    },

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
