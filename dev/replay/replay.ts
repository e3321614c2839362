import type { LatLon } from '../../src/domain/geodesy';
import { averageKn } from '../../src/domain/track/totals';
import { createHeadlessAdapters } from '../headless';
import { createManualClock } from '../headless/clock';
import { createFakeDevice } from '../headless/fakeDevice';
import { launchApp } from '../headless/launch';
import type { LogRow } from '../logs/readLog';
import { scheduleRows } from '../logs/scheduleRows';

export interface AnchorCircle extends LatLon {
  radiusM: number;
}

/** Longer than every timeout of the recorder and the anchor watch. The rest of a gap is skipped. */
const MAX_SIMULATED_GAP_MS = 600_000;

const rounded = (value: number, decimals: number) => Number(value.toFixed(decimals));

/** Records a log with the app's own services and default settings, on the log's clock. */
export async function replay(rows: [LogRow, ...LogRow[]], anchor?: AnchorCircle) {
  const schedule = scheduleRows(rows);
  const clock = createManualClock(schedule[0]?.arrivalMs);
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

  services.tracks.startRecording();
  for (const { row, arrivalMs } of schedule) {
    const gapMs = arrivalMs - clock.nowMs();
    if (gapMs > 0) clock.advance(Math.min(gapMs, MAX_SIMULATED_GAP_MS));
    if (Math.abs(gapMs) > MAX_SIMULATED_GAP_MS) clock.setWall(arrivalMs);
    fakeDevice.gps.emit([row]);
  }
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
