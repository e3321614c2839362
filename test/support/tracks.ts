import { distanceM } from '../../src/domain/geodesy';
import { startRig } from './rig';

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
  for (const line of lines) {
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
    lengthM: legsM.reduce((sum, legM) => sum + legM, 0),
  };
}

/** The rig, with Start already pressed. */
export async function startRecording(options?) {
  const rig = await startRig(options);
  const track = () => rig.state('tracks').recording ?? rig.state('tracks').tracks[0];
  rig.services.tracks.startRecording();
  await rig.services.tracks.settled();

  return Object.assign(rig, {
    track,
    file: async () => inspectFile(await rig.adapters.files.read(track().pointsFile)),
    async stop() {
      rig.services.tracks.stopRecording();
      await rig.services.tracks.settled();
      return track();
    },
    async exportGpx() {
      await rig.services.tracks.exportGpx(track().id);
      return rig.adapters.files.read(rig.adapters.share.offered.at(-1).path);
    },
  });
}
