import request from 'supertest';

import { TEST_RELAY_KEY } from '../../../dev/relay/testKey';
import { createCredentials } from '../../../server/credentials';
import { boatMessage, startTestRelay } from '../../support/relay';

let relay;
const api = () => request(relay.url);
const bearer = (credential) => ({ Authorization: `Bearer ${credential}` });
const put = ({ code, secret }, body) =>
  api().put(`/pair/${code}`).set(bearer(secret)).type('json').send(body);
const get = ({ code }) => api().get(`/pair/${code}`);
const getAfterFirst = (ticket) => get(ticket).query({ after: boatMessage(1).sentAt });

async function pair() {
  const { body: ticket } = await api().post('/pair').expect(201);
  await put(ticket, boatMessage(1)).expect(200);
  return ticket;
}

async function startPaired(options) {
  relay = await startTestRelay(options);
  return pair();
}

afterEach(() => relay.close());

test('a message needs only pos, radius, state and sentAt, and nothing else is passed on', async () => {
  const ticket = await startPaired();
  const bare = { pos: null, radius: 40, state: 'idle', sentAt: '2026-06-20T23:00:00+02:00' };
  await put(ticket, { ...bare, name: 'Kestrel' }).expect(200, { watcherAgeS: null, seq: null });
  expect((await get(ticket)).body).toEqual({ ...bare, ageS: 0, watchToken: expect.any(String) });
});

test.each([
  ['torn JSON', '{"pos":{"lat":37.8', 400, /JSON/],
  ['no body', '', 400, /JSON|pos/],
  ['a list', [], 400, /JSON object/],
  ['a latitude of 91', boatMessage(2, { pos: { lat: 91, lon: 0, accM: 1 } }), 400, /pos\.lat/],
  ['an unknown state', boatMessage(2, { state: 'adrift' }), 400, /state/],
  ['a radius in words', boatMessage(2, { radius: '40' }), 400, /radius/],
  ['a time in words', boatMessage(2, { sentAt: 'tonight' }), 400, /sentAt/],
  ['a fractional seq', boatMessage(2.5), 400, /seq/],
  ['2,049 bytes', JSON.stringify(boatMessage(2)).padEnd(2049), 413, /2048 bytes/],
])('%s is refused and changes nothing', async (_name, body, status, message) => {
  const ticket = await startPaired();
  const answer = await put(ticket, body).expect(status).expect('Cache-Control', 'no-store');
  expect(answer.body).toEqual({
    error: expect.any(String),
    message: expect.stringMatching(message),
  });
  expect((await get(ticket)).body).toMatchObject(boatMessage(1));
});

test('a message of exactly 2 KB is taken', async () => {
  await put(await startPaired(), JSON.stringify(boatMessage(2)).padEnd(2048)).expect(200);
});

test('only the secret can write or end', async () => {
  const ticket = await startPaired();
  const { watchToken } = (await get(ticket)).body;
  const underOtherKey = createCredentials('another key').createSecret(ticket.code);
  for (const secret of ['', 'é', watchToken, ticket.secret.slice(0, -1), underOtherKey]) {
    await put({ ...ticket, secret }, boatMessage(2)).expect(401);
    await api().delete(`/pair/${ticket.code}`).set(bearer(secret)).expect(401);
  }
  expect((await get(ticket)).body).toMatchObject(boatMessage(1));
});

test('two boats that drew one code are kept apart, and so are their watchers', async () => {
  const ticket = await startPaired();
  const credentials = createCredentials(TEST_RELAY_KEY);
  const secret = credentials.createSecret(ticket.code);
  const token = credentials.createWatchToken(
    ticket.code,
    credentials.verify(ticket.code, secret).boatId,
  );
  await put({ ...ticket, secret }, boatMessage(2)).expect(409);
  await api().delete(`/pair/${ticket.code}`).set(bearer(secret)).expect(204);
  await get(ticket).set(bearer(token)).expect(404);
  expect((await get(ticket)).body).toMatchObject(boatMessage(1));
});

test('the boat reading its own message is not a watcher', async () => {
  const ticket = await startPaired();
  await get(ticket).set(bearer(ticket.secret)).expect(200).expect('Cache-Control', 'no-store');
  await put(ticket, boatMessage(2)).expect({ watcherAgeS: null, seq: 2 });
});

test('odd addresses get a JSON error', async () => {
  const ticket = await startPaired();
  await api().get('/pair/%E0%A4').expect(400).expect('Content-Type', /json/);
  await api().get(`/pair/${ticket.code}?after=1&after=2`).expect(400);
  await api()
    .get('/pair/not-a-code')
    .expect(404, /Code not valid/);
  await api().get('/elsewhere').expect(404).expect('Content-Type', /json/);
});

describe('wrong codes', () => {
  const WRONG = { code: '000000' };
  async function mistype(times, headers = {}) {
    for (let i = 0; i < times; i += 1) await get(WRONG).set(headers).expect(404);
  }

  test('after 20 in a minute, a right code and a wrong one get the same answer', async () => {
    const ticket = await startPaired();
    await mistype(20);
    const wrong = await get(WRONG).expect(429).expect('Retry-After', /^\d+$/);
    await get(ticket).expect(429, wrong.body).expect('Cache-Control', 'no-store');

    const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
    await get(ticket).expect(200);
    later.mockRestore();
  });

  test('boats and watchers that share the address carry on', async () => {
    const ticket = await startPaired();
    const other = await pair();
    const token = bearer((await get(ticket)).body.watchToken);
    await mistype(20);
    await put(ticket, boatMessage(2)).expect(200);
    await get(ticket).set(token).expect(200);
    await get(other).set(token).expect(429);
    await api().delete(`/pair/${ticket.code}`).set(bearer(ticket.secret)).expect(204);
  });

  test('a watcher whose boat the relay has forgotten is not counted', async () => {
    const ticket = await startPaired();
    const token = bearer((await get(ticket)).body.watchToken);
    relay.clock.advance(24 * 3_600_000);
    for (let i = 0; i < 25; i += 1) await get(ticket).set(token).expect(404);
    await mistype(20);
  });

  test('right codes are not counted, even while they are held', async () => {
    await startPaired();
    for (let i = 0; i < 25; i += 1) {
      const ticket = await pair();
      await relay.clock.hold(() => getAfterFirst(ticket));
    }
    await mistype(20);
  });

  test('behind a proxy each client has its own count', async () => {
    const ticket = await startPaired({ trustProxy: 1 });
    await mistype(20, { 'X-Forwarded-For': '192.0.2.1' });
    await get(ticket).set('X-Forwarded-For', '192.0.2.9, 192.0.2.1').expect(429);
    await get(ticket).set('X-Forwarded-For', '192.0.2.2').expect(200);
  });
});

describe('limits', () => {
  const limits = { pairings: 3, endedCodes: 2, heldRequests: 2, heldRequestsPerCode: 1 };
  const getHealth = async () => (await api().get('/health').expect(200)).body;
  const endPairing = ({ code, secret }) => api().delete(`/pair/${code}`).set(bearer(secret));
  const fillRelay = async () => [await startPaired({ limits }), await pair(), await pair()];

  test('/health counts pairings and held requests', async () => {
    const credentials = await startPaired({ limits });
    await relay.clock.hold(() => getAfterFirst(credentials));
    expect(await getHealth()).toEqual({
      status: 'ok',
      pairings: 1,
      endedCodes: 0,
      heldRequests: 1,
      weatherRequests: 0,
      saturation: { pairings: 1 / 3, heldRequests: 0.5, weatherRequests: 0 },
      forecastAgeS: null,
    });
  });

  test('/health is not ok on a full relay', async () => {
    await fillRelay();
    expect(await getHealth()).toMatchObject({ status: 'full', saturation: { pairings: 1 } });
  });

  test('a full relay logs its rejections at most once a minute', async () => {
    await fillRelay();
    const { body: credentials } = await api().post('/pair');
    for (const delayMs of [0, 59_999, 1]) {
      relay.clock.advance(delayMs);
      await put(credentials, boatMessage(1)).expect(503);
    }
    const entry = {
      level: 'warn',
      time: expect.any(String),
      msg: 'Limit exceeded',
      limit: 'pairings',
    };
    expect(relay.logEntries).toEqual([1, 3].map((totalCount) => ({ ...entry, totalCount })));
  });

  test('past the limit of ended codes, the oldest is forgotten', async () => {
    const pairings = await fillRelay();
    for (const credentials of pairings) await endPairing(credentials);
    const responses = await Promise.all(pairings.map(get));
    expect(responses.map(({ status }) => status)).toEqual([404, 410, 410]);
  });

  test('a full relay refuses new boats, serves its own, and has room once one ends', async () => {
    const [ticket] = [await startPaired({ limits }), await pair(), await pair()];
    const { body: late } = await api().post('/pair');
    await put(late, boatMessage(1)).expect(503, /relay-full/);
    await put(ticket, boatMessage(2)).expect(200);
    await endPairing(ticket);
    await put(late, boatMessage(1)).expect(200);
  });

  test('a request that cannot be held is answered at once', async () => {
    const [first, second, third] = [await startPaired({ limits }), await pair(), await pair()];
    await relay.clock.hold(() => getAfterFirst(first));
    await getAfterFirst(first).expect(200);
    await relay.clock.hold(() => getAfterFirst(second));
    await getAfterFirst(third).expect(200);

    relay.clock.advance(10_000);
    const { answer } = await relay.clock.hold(() => getAfterFirst(third));
    await put(third, boatMessage(2));
    expect((await answer).body.seq).toBe(2);
  });
});
