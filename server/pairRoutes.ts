import { parse } from 'node:querystring';

import { json, Router, type ErrorRequestHandler, type Request, type Response } from 'express';
import { ipKeyGenerator, MemoryStore, rateLimit } from 'express-rate-limit';

import { parseCode } from '../src/domain/relay/pairCode';
import {
  boatMessageSchema,
  type BoatReport,
  type RelayErrorCode,
  type PairingCredentials,
} from '../src/domain/relay/wire';
import { generatePairingCode, type Credentials, type Proof } from './credentials';
import type { Pairings } from './pairings';
import { sendError, sendJson } from './responses';

const MAX_BODY_BYTES = 2048;
const WRONG_CODES_A_MINUTE = 20;

const ERRORS: Record<RelayErrorCode, [status: number, message: string]> = {
  'bad-request': [400, 'Send a JSON object, as application/json.'],
  'wrong-secret': [401, 'This needs the secret of the code, as "Authorization: Bearer <secret>".'],
  'unknown-code': [404, 'Code not valid.'],
  'code-taken': [409, 'Another boat holds this code.'],
  ended: [410, 'The watch has ended.'],
  'too-large': [413, `A message may be at most ${MAX_BODY_BYTES} bytes.`],
  'too-many-tries': [429, 'Too many wrong codes. Try again in a minute.'],
  'relay-full': [503, 'The relay has no room for another pairing.'],
};

function sendPairingError(res: Response, errorCode: RelayErrorCode, detail?: string): void {
  const [status, message] = ERRORS[errorCode];
  if (status === 401) res.setHeader('WWW-Authenticate', 'Bearer');
  sendError(res, status, errorCode, detail ?? message);
}

const handleBodyError: ErrorRequestHandler = (error: { type?: string }, _req, res, next) => {
  if (error.type === 'entity.too.large') sendPairingError(res, 'too-large');
  else if (error.type === 'entity.parse.failed') sendPairingError(res, 'bad-request');
  else next(error);
};

const getClientKey = (req: Request) => ipKeyGenerator(req.ip ?? '');

/** The code that a request names, and what its credential proves. */
type Identified<Proven = Proof | null> = Response<unknown, { code: string; proof: Proven }>;

/**
 * Everything under `/pair`. `authenticatedRoutes` uses only Node's own request and response methods,
 * so it can run outside an Express app. It passes any other request on to `publicRoutes`.
 */
export function createPairRoutes(pairings: Pairings, credentials: Credentials) {
  function identify(req: Request, res: Response, next: () => void, named: string): void {
    const code = parseCode(named) ?? '';
    const bearer = /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
    res.locals = { code, proof: bearer ? credentials.verify(code, bearer) : null };
    next();
  }

  function boatOnly(_req: Request, res: Identified, next: () => void): void {
    if (res.locals.proof?.role === 'boat') next();
    else sendPairingError(res, 'wrong-secret');
  }

  const guesses = new MemoryStore();
  const limitGuesses = rateLimit({
    store: guesses,
    windowMs: 60_000,
    limit: WRONG_CODES_A_MINUTE,
    keyGenerator: getClientKey,
    handler: (_req, res) => sendPairingError(res, 'too-many-tries'),
  });

  const authenticatedRoutes = Router().param('code', identify);
  const publicRoutes = Router().param('code', identify);

  publicRoutes.post('/', (_req, res) => {
    let code = generatePairingCode();
    while (pairings.findMessage(code) !== 'unknown-code') code = generatePairingCode();
    // Nothing is stored until the first PUT, which a proxy may well send to another relay.
    res
      .status(201)
      .json({ code, secret: credentials.newSecret(code) } satisfies PairingCredentials);
  });

  authenticatedRoutes.put(
    '/:code',
    boatOnly,
    json({ limit: MAX_BODY_BYTES }),
    (req, res: Identified<Proof>) => {
      const message = boatMessageSchema.safeParse(req.body);
      if (!message.success) {
        const fields = message.error.issues.map(({ path }) => path.join('.')).join(', ');
        return sendPairingError(
          res,
          'bad-request',
          fields ? `Missing or not valid: ${fields}.` : undefined,
        );
      }
      const result = pairings.putMessage(res.locals.code, res.locals.proof.boatId, message.data);
      if (typeof result === 'string') sendPairingError(res, result);
      else sendJson(res, 200, result);
    },
  );

  function sendReport(req: Request, res: Identified): void {
    const { code, proof } = res.locals;
    const { after } = parse(req.url.split('?')[1] ?? '');
    // Forgiven now rather than with the answer, or held requests would count as wrong codes.
    if (!proof && typeof pairings.findMessage(code) !== 'string')
      void guesses.decrement(getClientKey(req));
    if (typeof after === 'object')
      return sendPairingError(res, 'bad-request', 'Give "after" only once.');

    const reader = { boatId: proof?.boatId, isWatcher: proof?.role !== 'boat', after };
    const cancelRequest = pairings.readMessage(code, reader, (result) => {
      if (typeof result === 'string') return sendPairingError(res, result);
      const watchToken =
        proof?.role === 'watcher' ? proof.credential : credentials.watchToken(code, result.boatId);
      sendJson(res, 200, { ...result.message, ageS: result.ageS, watchToken } satisfies BoatReport);
    });
    if (cancelRequest) res.on('close', cancelRequest);
  }

  authenticatedRoutes.get('/:code', (req, res: Identified, next) =>
    res.locals.proof ? sendReport(req, res) : next(),
  );
  publicRoutes.get('/:code', limitGuesses, sendReport);

  authenticatedRoutes.delete('/:code', boatOnly, (_req, res: Identified<Proof>) => {
    pairings.endPairing(res.locals.code, res.locals.proof.boatId);
    res.writeHead(204).end();
  });

  authenticatedRoutes.use(handleBodyError);
  return { authenticatedRoutes, publicRoutes };
}
