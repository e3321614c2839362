import { createRelayStandIn } from '../../../dev/headless/relay';
import { parseCode } from '../../../src/domain/relay/pairCode';
import { createRemoteWatch } from '../../../src/domain/relay/remoteWatch';
import { createRelayClient } from '../../../src/services/relayClient';
import { boatMessage, createRelayClock, startTestRelay } from '../../support/relay';

const HOUR_MS = 3_600_000;

async function overHttp() {
  let server = await startTestRelay();
  return {
    relay: createRelayClient(server.url),
    clock: server.clock,
    close: () => server.close(),
    async restart() {
      await server.close();
      // Finds out that the old connection is gone, as a phone's next try would.
      await this.relay.open();
      server = await startTestRelay({ port: Number(new URL(server.url).port) });
    },
  };
}

function inMemory() {
  const clock = createRelayClock();
  const relay = createRelayStandIn(clock);
  return {
    relay,
    clock,
    close: relay.stop,
    restart() {
      relay.stop();
      relay.start();
    },
  };
}

describe.each([
  ['the real relay', overHttp],
  ['the stand-in', inMemory],
])('%s', (_name, start) => {
  let subject, relay, clock, ticket;
  const read = async (options) => (await relay.read(ticket.code, options)).value;
  const failureOfRead = async () => (await relay.read(ticket.code)).failure;
  const holdRead = () =>
    clock.hold(() => relay.read(ticket.code, { after: boatMessage(1).sentAt }));

  beforeEach(async () => {
    subject = await start();
    ({ relay, clock } = subject);
    ticket = (await relay.open()).value;
    await relay.send(ticket, boatMessage(1));
  });
  afterEach(() => subject.close());

  test('gives each boat its own code, which is not valid before its first message', async () => {
    const { code } = (await relay.open()).value;
    expect(parseCode(code)).toBe(code);
    expect(code).not.toBe(ticket.code);
    expect(await relay.read(code)).toEqual({ ok: false, failure: 'unknown-code' });
  });

  test('gives the last message, aged by its own clock', async () => {
    const message = boatMessage(2, {
      pos: null,
      state: 'alarm',
      cause: 'no-fix',
      anchor: { lat: -16.8, lon: 180 },
      fixAgeS: 61,
      batteryPct: 0,
      charging: false,
      sector: { fromDeg: 350, toDeg: 20 },
      inSector: false,
      maxDistM: 32.5,
      alarmAgeS: 12,
    });
    await relay.send(ticket, message);
    clock.advance(42_500);
    expect(await read()).toEqual({ ...message, ageS: 42.5, watchToken: expect.any(String) });
  });

  test('tells the boat when a watcher last read', async () => {
    expect((await relay.send(ticket, boatMessage(2))).value).toEqual({ watcherAgeS: null, seq: 2 });
    await read();
    clock.advance(7000);
    expect((await relay.send(ticket, boatMessage(3))).value).toEqual({ watcherAgeS: 7, seq: 3 });
  });

  test('a late "armed" neither overwrites "alarm" nor makes it look fresh', async () => {
    await relay.send(ticket, boatMessage(5, { state: 'alarm' }));
    clock.advance(3000);
    expect((await relay.send(ticket, boatMessage(4))).value.seq).toBe(5);
    expect(await read()).toMatchObject({ state: 'alarm', ageS: 3 });
  });

  test('holds a request until there is news', async () => {
    const { answer } = await holdRead();
    clock.advance(9999);
    await relay.send(ticket, boatMessage(2, { state: 'alarm' }));
    expect((await answer).value).toMatchObject({ state: 'alarm', ageS: 0 });
  });

  test('holds a request for no more than 10 s', async () => {
    const { answer } = await holdRead();
    clock.advance(10_000);
    expect((await answer).value).toMatchObject({ seq: 1, ageS: 10 });
  });

  test('does not hold a request that is behind', async () => {
    expect(await read({ after: boatMessage(0).sentAt })).toMatchObject({ seq: 1, ageS: 0 });
  });

  test('an ended watch says so at once and for 24 hours, then is unknown', async () => {
    const { answer } = await holdRead();
    expect((await relay.end(ticket)).ok).toBe(true);
    expect((await answer).failure).toBe('ended');
    expect((await relay.send(ticket, boatMessage(2))).failure).toBe('ended');
    clock.advance(24 * HOUR_MS - 1);
    expect((await relay.end(ticket)).ok).toBe(true);
    expect(await failureOfRead()).toBe('ended');
    clock.advance(1);
    expect(await failureOfRead()).toBe('unknown-code');
  });

  describe('after an hour of silence', () => {
    const anchor = { lat: 37.8312, lon: -122.4421 };
    beforeEach(async () => {
      await relay.send(ticket, boatMessage(2, { anchor, state: 'alarm', fixAgeS: 1 }));
      clock.advance(HOUR_MS);
    });

    test('the positions of the boat and the anchor are gone', async () => {
      const expected = boatMessage(2, { pos: null, state: 'alarm' });
      expect(await read()).toEqual({ ...expected, ageS: 3600, watchToken: expect.any(String) });
    });

    test('a watcher still rings for the alarm and for the lost link', async () => {
      const watch = createRemoteWatch(await read(), 0);
      expect(watch).toMatchObject({ ringing: 'dragging', isLinkAlarmRinging: true });
    });

    test('the boat can come back', async () => {
      await relay.send(ticket, boatMessage(3, { anchor }));
      expect(await read()).toMatchObject(boatMessage(3, { anchor, ageS: 0 }));
    });
  });

  test('keeps the position during the first hour of silence', async () => {
    clock.advance(HOUR_MS - 1);
    expect(await read()).toMatchObject(boatMessage(1));
  });

  test('drops a pairing that has been silent for 24 hours, watched or not', async () => {
    clock.advance(24 * HOUR_MS - 1);
    expect(await read()).toMatchObject({ seq: 1 });
    clock.advance(1);
    expect(await failureOfRead()).toBe('unknown-code');
  });

  test("another code's secret and a bad message change nothing", async () => {
    const borrowed = { code: ticket.code, secret: (await relay.open()).value.secret };
    expect((await relay.send(borrowed, boatMessage(2))).failure).toBe('wrong-secret');
    expect((await relay.end(borrowed)).failure).toBe('wrong-secret');
    expect((await relay.send(ticket, boatMessage(2, { radius: 0 }))).failure).toBe('bad-request');
    expect(await read()).toMatchObject(boatMessage(1));
  });

  test("after a restart the boat's next message revives the same code", async () => {
    const { watchToken } = await read();
    await subject.restart();
    expect(await failureOfRead()).toBe('unknown-code');
    await relay.send(ticket, boatMessage(2));
    expect(await read({ watchToken })).toMatchObject({ seq: 2 });
  });

  test('ends a code that it has not seen', async () => {
    await subject.restart();
    expect((await relay.end(ticket)).ok).toBe(true);
    expect(await failureOfRead()).toBe('ended');
  });
});
