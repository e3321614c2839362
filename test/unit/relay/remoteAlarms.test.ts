import { destination } from '../../../src/domain/geodesy';
import { listRemoteAlarms } from '../../../src/domain/relay/remoteAlarms';
import {
  applyDelayedReport,
  applyReport,
  createRemoteWatch,
} from '../../../src/domain/relay/remoteWatch';

const ANCHOR = { lat: 37.83, lon: -122.44 };

/** Without `fields`, it has only what a boat or a relay of version 1.0 passes on. */
const createReport = (seq, state, distM, fields = {}) => ({
  pos: { ...destination(ANCHOR, 0, distM), accM: 4 },
  anchor: ANCHOR,
  radius: 40,
  state,
  seq,
  sentAt: seq,
  ageS: 0,
  watchToken: 'token',
  ...fields,
});

const getAlarm = (watch, monoMs = 0) => listRemoteAlarms(watch, 'boat', monoMs)[0];

describe('an alarm whose report waited through deep sleep', () => {
  const report = createReport(2, 'alarm', 20, {
    sector: { fromDeg: 300, toDeg: 60 },
    inSector: true,
    alarmAgeS: 0,
  });
  const watch = applyDelayedReport(createRemoteWatch(createReport(1, 'armed', 5), 0), report);

  test('marks the position from before it as old', () => {
    expect(getAlarm(watch, 8000)).toMatchObject({ isResolved: false, positionAgeS: 8 });
  });

  test('names the sector', () => {
    expect(getAlarm(watch).isSectorAlarm).toBe(true);
  });

  test('has a current position once the report is read again', () => {
    expect(getAlarm(applyReport(watch, report, 8000), 8000).positionAgeS).toBeNull();
  });
});

describe('with only the fields of version 1.0', () => {
  test('an alarm inside the circle, which may be for a sector, is not resolved', () => {
    expect(getAlarm(createRemoteWatch(createReport(1, 'alarm', 20), 0)).isResolved).toBe(false);
  });

  test('a boat that returns from outside the circle is resolved', () => {
    const watch = createRemoteWatch(createReport(1, 'alarm', 60), 0);
    expect(getAlarm(applyReport(watch, createReport(2, 'alarm', 20), 0)).isResolved).toBe(true);
  });

  test('an earlier alarm outside the circle does not resolve a new one inside it', () => {
    const dragging = createRemoteWatch(createReport(1, 'alarm', 60), 0);
    const rearmed = applyReport(dragging, createReport(2, 'armed', 5), 0);
    expect(getAlarm(applyReport(rearmed, createReport(3, 'alarm', 20), 0)).isResolved).toBe(false);
  });
});
