import { createHeadlessAdapters } from '../../../dev/headless';
import { createManualClock } from '../../../dev/headless/clock';
import { createFakeDevice } from '../../../dev/headless/fakeDevice';
import { launchApp } from '../../../dev/headless/launch';
import { createRandom } from '../../../dev/simulator/noise';
import { destination } from '../../../src/domain/geodesy';
import { M_PER_NM, MPS_PER_KN } from '../../../src/domain/units';
import { BAY, settle } from '../../support/harness';
import { inspectFile } from '../../support/tracks';

const KILLS = 1000;

test('1,000 kills and a filling disk lose no written point, and totals agree with the file', async () => {
  const random = createRandom(4);
  const upTo = (count) => Math.floor(random() * count);
  const clock = createManualClock();
  const fakeDevice = createFakeDevice(clock);
  const phone = createHeadlessAdapters(fakeDevice);
  const written = new Map();
  const met = { killedMidWrite: 0, cutShortByFullDisk: 0, madeGood: 0 };
  let at = BAY;
  let roomBytes = Infinity;

  /** An app that dies in its nth write, or when told to. After that nothing reaches the disk. */
  function launch(writesLeft) {
    const life = { dead: false, app: null };
    const dies = () => (life.dead ||= (writesLeft -= 1) < 0);
    const forever = new Promise(() => {});

    async function append(path, text) {
      if (life.dead) return forever;
      const bytes = Math.min(roomBytes, dies() ? upTo(text.length + 1) : text.length);
      roomBytes -= bytes;
      await phone.files.append(path, text.slice(0, bytes));
      if (life.dead) met.killedMidWrite += 1;
      if (life.dead) return forever;
      if (bytes > 0 && bytes < text.length) met.cutShortByFullDisk += 1;
      if (bytes < text.length) throw new Error('ENOSPC');
    }
    async function set(key, text) {
      if (dies()) return forever;
      if (roomBytes === 0) throw new Error('ENOSPC');
      return phone.storage.set(key, text);
    }

    const [files, storage] = [
      { ...phone.files, append },
      { ...phone.storage, set },
    ];
    return Object.assign(life, { app: launchApp(fakeDevice, { ...phone, files, storage }) });
  }

  async function expectNothingLost() {
    for (const { name } of await phone.files.list('tracks')) {
      const path = `tracks/${name}`;
      const file = inspectFile(await phone.files.read(path));
      const times = file.points.map(({ t }) => t);
      expect(times.join().startsWith(written.get(path)?.times.join() ?? '')).toBe(true);
      expect([...new Set(times)].sort().join()).toBe(times.join());
      written.set(path, { ...file, times });
    }
  }

  async function expectTotalsToAgree({ stores }) {
    await expectNothingLost();
    const { tracks, recording } = stores.tracks.getState();
    for (const [path, file] of written) {
      if (file.points.length === 0) continue;
      const track = [recording, ...tracks].find((each) => each?.pointsFile === path);
      expect([track.points, track.segments]).toEqual([file.points.length, file.segments.length]);
      expect(track.distanceNm * M_PER_NM).toBeCloseTo(file.lengthM, 6);
    }
  }

  async function sail(life) {
    const { tracks } = life.app.services;
    const [sogKn, cogDeg] = [[0, 1, 6, 9][upTo(4)], upTo(360)];
    for (let s = upTo(40); s > 0 && !life.dead; s -= 1) {
      if (random() < 0.01) tracks.stopRecording();
      else tracks.startRecording();
      if (random() < 0.01) roomBytes = upTo(400);
      if (roomBytes === 0 && random() < 0.1) roomBytes = Infinity;
      const { unsaved } = life.app.stores.tracks.getState();
      clock.advance(1000);
      at = destination(at, cogDeg, sogKn * MPS_PER_KN);
      fakeDevice.gps.emit([{ timeMs: clock.nowMs(), ...at, accM: 4, sogKn, cogDeg }]);
      await settle();
      if (!life.dead && unsaved && !life.app.stores.tracks.getState().unsaved) {
        met.madeGood += 1;
        await expectTotalsToAgree(life.app);
      }
    }
  }

  for (let kill = 0; kill < KILLS; kill += 1) {
    const life = launch(upTo(12));
    await settle();
    const { tracks, unsaved } = life.app.stores.tracks.getState();
    if (!life.dead && !unsaved) {
      await expectTotalsToAgree(life.app);
      for (const { id, pointsFile } of tracks.slice(3)) {
        await life.app.services.tracks.removeTrack(id);
        written.delete(pointsFile);
      }
    }
    await sail(life);
    life.dead = true;
    life.app.stop();
    await expectNothingLost();
  }

  expect(Object.entries(met).filter(([, times]) => times < 20)).toEqual([]);
});
