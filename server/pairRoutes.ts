import { json, Router, type ErrorRequestHandler, type Request, type Response } from 'express';
import { ipKeyGenerator, MemoryStore, rateLimit } from 'express-rate-limit';

import { parseCode } from '../src/domain/relay/pairCode';
import {
  boatMessageSchema,
  type BoatReport,
  type RelayErrorCode,
  type PairingCredentials,
} from '../src/domain/relay/wire';
import { drawCode, type Credentials, type Proof } from './credentials';
import type { Pairings } from './pairings';
import { refuse } from './refuse';

const MAX_BODY_BYTES = 2048;
const WRONG_CODES_A_MINUTE = 20;

const REFUSALS: Record<RelayErrorCode, [status: number, message: string]> = {
  'bad-request': [400, 'Send a JSON object, as application/json.'],
  'wrong-secret': [401, 'This needs the secret of the code, as "Authorization: Bearer <secret>".'],
  'unknown-code': [404, 'Code not valid.'],
  'code-taken': [409, 'Another boat holds this code.'],
  ended: [410, 'The watch has ended.'],
  'too-large': [413, `A message may be at most ${MAX_BODY_BYTES} bytes.`],
  'too-many-tries': [429, 'Too many wrong codes. Try again in a minute.'],
  'relay-full': [503, 'The relay has no room for another pairing.'],
};

function decline(res: Response, refusal: RelayErrorCode, detail?: string): void {
  const [status, message] = REFUSALS[refusal];
  if (status === 401) res.set('WWW-Authenticate', 'Bearer');
  refuse(res, status, refusal, detail ?? message);
}

const declineBadBody: ErrorRequestHandler = (error: { type?: string }, _req, res, next) => {
  if (error.type === 'entity.too.large') decline(res, 'too-large');
  else if (error.type === 'entity.parse.failed') decline(res, 'bad-request');
  else next(error);
};

const addressOf = (req: Request) => ipKeyGenerator(req.ip ?? '');

/** The code that a request names, and what its credential proves. */
type Identified<Proven = Proof | null> = Response<unknown, { code: string; proof: Proven }>;

/** Everything under `/pair`. */
export function createPairRoutes(pairings: Pairings, credentials: Credentials): Router {
  function identify(req: Request, res: Response, next: () => void, named: string): void {
    const code = parseCode(named) ?? '';
    const bearer = /^Bearer +(\S+)$/i.exec(req.get('Authorization') ?? '')?.[1];
    Object.assign(res.locals, { code, proof: bearer ? credentials.verify(code, bearer) : null });
    next();
  }

  function boatOnly(_req: Request, res: Identified, next: () => void): void {
    if (res.locals.proof?.role === 'boat') next();
    else decline(res, 'wrong-secret');
  }

  const guesses = new MemoryStore();
  const limitGuesses = rateLimit({
    store: guesses,
    windowMs: 60_000,
    limit: WRONG_CODES_A_MINUTE,
    keyGenerator: addressOf,
    skip: (_req, res) => Boolean(res.locals.proof),
    handler: (_req, res) => decline(res, 'too-many-tries'),
  });

  const router = Router().param('code', identify);

  router.post('/', (_req, res) => {
    let code = drawCode();
    while (pairings.find(code) !== 'unknown-code') code = drawCode();
    // Nothing is stored until the first PUT, which a proxy may well send to another relay.
    res
      .status(201)
      .json({ code, secret: credentials.newSecret(code) } satisfies PairingCredentials);
  });

  router.put('/:code', boatOnly, json({ limit: MAX_BODY_BYTES }), (req, res: Identified<Proof>) => {
    const message = boatMessageSchema.safeParse(req.body);
    if (!message.success) {
      const fields = message.error.issues.map(({ path }) => path.join('.')).join(', ');
      return decline(res, 'bad-request', fields ? `Missing or not valid: ${fields}.` : undefined);
    }
    const receipt = pairings.put(res.locals.code, res.locals.proof.boatId, message.data);
    if (typeof receipt === 'string') decline(res, receipt);
    else res.json(receipt);
  });

  router.get('/:code', limitGuesses, (req, res: Identified) => {
    const { code, proof } = res.locals;
    const { after } = req.query;
    // Forgiven now rather than with the answer, or held requests would count as wrong codes.
    if (!proof && typeof pairings.find(code) !== 'string') void guesses.decrement(addressOf(req));
    if (typeof after === 'object') return decline(res, 'bad-request', 'Give "after" only once.');

    const reader = { boatId: proof?.boatId, isWatcher: proof?.role !== 'boat', after };
    const giveUp = pairings.read(code, reader, (found) => {
      if (typeof found === 'string') return decline(res, found);
      const watchToken = credentials.watchToken(code, found.boatId);
      res.json({ ...found.message, ageS: found.ageS, watchToken } satisfies BoatReport);
    });
    res.on('close', giveUp);
  });

  router.delete('/:code', boatOnly, (_req, res: Identified<Proof>) => {
    pairings.end(res.locals.code, res.locals.proof.boatId);
    res.status(204).end();
  });

  return router.use(declineBadBody);
}
