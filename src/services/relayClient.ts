import type { AxiosRequestConfig } from 'axios';
import * as z from 'zod/mini';

import {
  boatReportSchema,
  publishResponseSchema,
  relayErrorSchema,
  RELAY_PERIOD_MS,
  pairingCredentialsSchema,
} from '../domain/relay/wire';
import type { LoggerPort } from '../ports/logger';
import type { RelayResponse, RelayPort } from '../ports/relay';
import { HTTP_TIMEOUT_MS, request } from './http';

const createPairingRequest = (
  code: string,
  credential: string | undefined,
): AxiosRequestConfig => ({
  url: `/pair/${code}`,
  headers: credential ? { Authorization: `Bearer ${credential}` } : {},
});

export function createRelayClient(baseURL: string, logger?: LoggerPort): RelayPort {
  let previousResult: string | null = null;
  let previousStatus: number | null = null;

  function logResultChange(result: string, status: number | null): void {
    if (result === previousResult && status === previousStatus) return;
    logger?.logEvent('relay', 'reachability', { result, status });
    previousResult = result;
    previousStatus = status;
  }

  async function sendRequest<Value>(
    config: AxiosRequestConfig,
    successStatus: number,
    schema: z.ZodMiniType<Value>,
  ): Promise<RelayResponse<Value>> {
    const onError = logger?.createErrorHandler('relay', `${config.method ?? 'GET'} pairing`);
    const response = await request({ baseURL, ...config }, onError);
    const parsed = response?.status === successStatus ? schema.safeParse(response.data) : null;
    if (parsed?.success) {
      logResultChange('ok', successStatus);
      return { ok: true, value: parsed.data };
    }
    // The error code is read from the body, so that a proxy's 410 can never end a watch.
    const failure = relayErrorSchema.safeParse(response?.data).data?.error ?? 'unreachable';
    logResultChange(failure, response?.status ?? null);
    return { ok: false, failure };
  }

  return {
    open: () => sendRequest({ method: 'POST', url: '/pair' }, 201, pairingCredentialsSchema),
    send: ({ code, secret }, data) =>
      sendRequest(
        { ...createPairingRequest(code, secret), method: 'PUT', data },
        200,
        publishResponseSchema,
      ),
    read(code, { after, watchToken } = {}) {
      const timeout = HTTP_TIMEOUT_MS + (after === undefined ? 0 : RELAY_PERIOD_MS);
      const config = { ...createPairingRequest(code, watchToken), params: { after }, timeout };
      return sendRequest(config, 200, boatReportSchema);
    },
    end: ({ code, secret }) =>
      sendRequest({ ...createPairingRequest(code, secret), method: 'DELETE' }, 204, z.unknown()),
  };
}
