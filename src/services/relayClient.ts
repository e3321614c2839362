import type { AxiosRequestConfig } from 'axios';
import * as z from 'zod/mini';

import {
  boatReportSchema,
  publishResponseSchema,
  relayErrorSchema,
  RELAY_PERIOD_MS,
  pairingCredentialsSchema,
} from '../domain/relay/wire';
import type { RelayResponse, RelayPort } from '../ports/relay';
import { HTTP_TIMEOUT_MS, request } from './http';

const about = (code: string, credential: string | undefined): AxiosRequestConfig => ({
  url: `/pair/${code}`,
  headers: credential ? { Authorization: `Bearer ${credential}` } : {},
});

export function createRelayClient(baseURL: string): RelayPort {
  async function call<Value>(
    config: AxiosRequestConfig,
    success: number,
    schema: z.ZodMiniType<Value>,
  ): Promise<RelayResponse<Value>> {
    const response = await request({ baseURL, ...config });
    const parsed = response?.status === success ? schema.safeParse(response.data) : null;
    if (parsed?.success) return { ok: true, value: parsed.data };
    // A refusal is read from the body, so that a proxy's 410 can never end a watch.
    const refusal = relayErrorSchema.safeParse(response?.data).data;
    return { ok: false, failure: refusal?.error ?? 'unreachable' };
  }

  return {
    open: () => call({ method: 'POST', url: '/pair' }, 201, pairingCredentialsSchema),
    send: ({ code, secret }, data) =>
      call({ ...about(code, secret), method: 'PUT', data }, 200, publishResponseSchema),
    read(code, { after, watchToken } = {}) {
      const timeout = HTTP_TIMEOUT_MS + (after === undefined ? 0 : RELAY_PERIOD_MS);
      const config = { ...about(code, watchToken), params: { after }, timeout };
      return call(config, 200, boatReportSchema);
    },
    end: ({ code, secret }) => call({ ...about(code, secret), method: 'DELETE' }, 204, z.unknown()),
  };
}
