import { distanceM } from '../../src/domain/geodesy';
import { startHarness } from './harness';

/** A points file as a reader that shares nothing with the app's own sees it. */
export function inspectFile(text) {
  const segments = [];
  const lines = (text ?? '').split('\n').flatMap((line) => {
    try {
      return [JSON.parse(line)];
    } catch {
      return [];
    }
  });
  let bridgeStart = null;
  let bridgedM = 0;
  for (const line of lines) {
    if (line.segment)
      bridgeStart = line.isBridged ? segments.findLast((points) => points.length > 0).at(-1) : null;
    if (line.t && bridgeStart) bridgedM += distanceM(bridgeStart, line);
    if (line.t) bridgeStart = null;
    if (line.segment || (line.t && segments.length === 0)) segments.push([]);
    if (line.t) segments.at(-1).push(line);
  }
  const legsM = segments.flatMap((points) =>
    points.slice(1).map((point, i) => distanceM(points[i], point)),
  );
  return {
    lines,
    segments: segments.filter((points) => points.length > 0),
    points: segments.flat(),
    lengthM: legsM.reduce((sum, legM) => sum + legM, bridgedM),
  };
}

/** The harness, with Start already pressed. */
export async function startRecording(options?) {
  const harness = await startHarness(options);
  const track = () => harness.state('tracks').recording ?? harness.state('tracks').tracks[0];
  harness.services.tracks.startRecording();
  await harness.services.tracks.waitUntilIdle();

  return Object.assign(harness, {
    track,
    file: async () => inspectFile(await harness.adapters.files.read(track().pointsFile)),
    async stop() {
      harness.services.tracks.stopRecording();
      await harness.services.tracks.waitUntilIdle();
      return track();
    },
    async exportGpx() {
      await harness.services.tracks.exportGpx(track().id);
      return harness.adapters.files.read(harness.adapters.share.offered.at(-1).path);
    },
  });
}
