import {
  beginLookout,
  lookoutAfterAcknowledge,
  lookoutAfterReport,
  lookoutAfterTick,
} from '../../../src/domain/relay/lookout';

/** A report with only the required fields: no `seq`, `cause` or `lastAlarm`. */
const createMinimalReport = (sentAt, state) => ({
  pos: null,
  radius: 40,
  state,
  sentAt,
  ageS: 0,
  watchToken: 'token',
});

const receiveReport = (lookout, monoMs, state) =>
  lookoutAfterReport(lookout, createMinimalReport(monoMs, state), monoMs);

const startLookout = (state) => beginLookout(createMinimalReport(0, state), 0);

describe('with only the required message fields', () => {
  test('a new sentAt postpones "Link lost"', () => {
    expect(receiveReport(startLookout('armed'), 10_000, 'armed').linkDueMs).toBe(70_000);
  });

  test('a repeated sentAt does not postpone "Link lost"', () => {
    const repeatedReport = createMinimalReport(0, 'armed');
    const lookout = lookoutAfterReport(startLookout('armed'), repeatedReport, 10_000);
    expect(lookout.linkDueMs).toBe(60_000);
  });

  test('an alarm rings as dragging', () => {
    expect(receiveReport(startLookout('armed'), 10_000, 'alarm').ringing).toBe('dragging');
  });

  test('a second alarm rings within 2 minutes of acknowledging the first', () => {
    const acknowledged = lookoutAfterAcknowledge(startLookout('alarm'), 0);
    const rearmed = receiveReport(acknowledged, 10_000, 'armed');
    expect(receiveReport(rearmed, 20_000, 'alarm').ringing).toBe('dragging');
  });
});

test('acknowledging "Link lost" does not acknowledge the boat’s alarm', () => {
  const linkLost = lookoutAfterTick(startLookout('alarm'), 60_000);
  expect(linkLost.ringing).toBe('link-lost');
  expect(lookoutAfterAcknowledge(linkLost, 61_000).ringing).toBe('dragging');
});
