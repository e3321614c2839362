import {
  createRemoteWatch,
  acknowledgeBoatAlarm,
  acknowledgeLinkAlarm,
  applyReport,
  applyRemoteTick,
} from '../../../src/domain/relay/remoteWatch';

/** A report with only the required fields: no `seq`, `cause` or `lastAlarm`. */
const createMinimalReport = (sentAt, state) => ({
  pos: null,
  radius: 40,
  state,
  sentAt,
  ageS: 0,
  watchToken: 'token',
});

const receiveReport = (remoteWatch, monoMs, state) =>
  applyReport(remoteWatch, createMinimalReport(monoMs, state), monoMs);

const startRemoteWatch = (state) => createRemoteWatch(createMinimalReport(0, state), 0);

describe('with only the required message fields', () => {
  test('a new sentAt postpones "Link lost"', () => {
    expect(receiveReport(startRemoteWatch('armed'), 10_000, 'armed').linkDueMs).toBe(70_000);
  });

  test('a repeated sentAt does not postpone "Link lost"', () => {
    const repeatedReport = createMinimalReport(0, 'armed');
    const remoteWatch = applyReport(startRemoteWatch('armed'), repeatedReport, 10_000);
    expect(remoteWatch.linkDueMs).toBe(60_000);
  });

  test('an alarm rings as dragging', () => {
    expect(receiveReport(startRemoteWatch('armed'), 10_000, 'alarm').ringing).toBe('dragging');
  });

  test('a second alarm rings within 2 minutes of acknowledging the first', () => {
    const acknowledged = acknowledgeBoatAlarm(startRemoteWatch('alarm'), 0);
    const rearmed = receiveReport(acknowledged, 10_000, 'armed');
    expect(receiveReport(rearmed, 20_000, 'alarm').ringing).toBe('dragging');
  });
});

test('acknowledging "Link lost" does not acknowledge the boat’s alarm', () => {
  const linkLost = applyRemoteTick(startRemoteWatch('alarm'), 60_000);
  expect(acknowledgeLinkAlarm(linkLost, 61_000)).toMatchObject({
    ringing: 'dragging',
    isLinkAlarmRinging: false,
  });
});
