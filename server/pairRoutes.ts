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
import { generatePairingCode, type Credentials, type VerifiedCredential } from './credentials';
import type { Pairings } from './pairings';
import { sendError, sendJson } from './responses';

const MAX_BODY_BYTES = 2048;
const MAX_WRONG_CODES_PER_MINUTE = 20;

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

/** `verified` is null unless the request has a valid credential for `code`. */
type PairResponse<Verified = VerifiedCredential | null> = Response<
  unknown,
  { code: string; verified: Verified }
>;

/**
 * Everything under `/pair`. `authenticatedRoutes` uses only Node's own request and response methods,
 * so it can run outside an Express app. It passes any other request on to `publicRoutes`.
 */
export function createPairRoutes(pairings: Pairings, credentials: Credentials) {
  function parseCodeAndCredential(
    req: Request,
    res: Response,
    next: () => void,
    codeParam: string,
  ): void {
    const code = parseCode(codeParam) ?? '';
    const bearer = /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
    res.locals = { code, verified: bearer ? credentials.verify(code, bearer) : null };
    next();
  }

  function requireBoatSecret(_req: Request, res: PairResponse, next: () => void): void {
    if (res.locals.verified?.role === 'boat') next();
    else sendPairingError(res, 'wrong-secret');
  }

  const wrongCodeCounts = new MemoryStore();
  const limitWrongCodes = rateLimit({
    store: wrongCodeCounts,
    windowMs: 60_000,
    limit: MAX_WRONG_CODES_PER_MINUTE,
    keyGenerator: getClientKey,
    handler: (_req, res) => sendPairingError(res, 'too-many-tries'),
  });

  const authenticatedRoutes = Router().param('code', parseCodeAndCredential);
  const publicRoutes = Router().param('code', parseCodeAndCredential);

  publicRoutes.post('/', (_req, res) => {
    let code = generatePairingCode();
    while (pairings.findMessage(code) !== 'unknown-code') code = generatePairingCode();
    // Nothing is stored until the first PUT, which a proxy may well send to another relay.
    res
      .status(201)
      .json({ code, secret: credentials.createSecret(code) } satisfies PairingCredentials);
  });

  authenticatedRoutes.put(
    '/:code',
    requireBoatSecret,
    json({ limit: MAX_BODY_BYTES }),
    (req, res: PairResponse<VerifiedCredential>) => {
      const message = boatMessageSchema.safeParse(req.body);
      if (!message.success) {
        const fields = message.error.issues.map(({ path }) => path.join('.')).join(', ');
        return sendPairingError(
          res,
          'bad-request',
          fields ? `Missing or not valid: ${fields}.` : undefined,
        );
      }
      const result = pairings.putMessage(res.locals.code, res.locals.verified.boatId, message.data);
      if (typeof result === 'string') sendPairingError(res, result);
      else sendJson(res, 200, result);
    },
  );

  function sendReport(req: Request, res: PairResponse): void {
    const { code, verified } = res.locals;
    const { after } = parse(req.url.split('?')[1] ?? '');
    // Decremented before the response, or a held request would count as a wrong code.
    if (!verified && typeof pairings.findMessage(code) !== 'string')
      void wrongCodeCounts.decrement(getClientKey(req));
    if (typeof after === 'object')
      return sendPairingError(res, 'bad-request', 'Give "after" only once.');

    const reader = { boatId: verified?.boatId, isWatcher: verified?.role !== 'boat', after };
    const cancelRequest = pairings.readMessage(code, reader, (result) => {
      if (typeof result === 'string') return sendPairingError(res, result);
      const watchToken =
        verified?.role === 'watcher'
          ? verified.credential
          : credentials.createWatchToken(code, result.boatId);
      sendJson(res, 200, { ...result.message, ageS: result.ageS, watchToken } satisfies BoatReport);
    });
    if (cancelRequest) res.on('close', cancelRequest);
  }

  authenticatedRoutes.get('/:code', (req, res: PairResponse, next) =>
    res.locals.verified ? sendReport(req, res) : next(),
  );
  publicRoutes.get('/:code', limitWrongCodes, sendReport);

  authenticatedRoutes.delete(
    '/:code',
    requireBoatSecret,
    (_req, res: PairResponse<VerifiedCredential>) => {
      pairings.endPairing(res.locals.code, res.locals.verified.boatId);
      res.writeHead(204).end();
    },
  );

  authenticatedRoutes.use(handleBodyError);
  return { authenticatedRoutes, publicRoutes };
}
