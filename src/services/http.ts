import type { AxiosRequestConfig } from 'axios';

/** Android gives a request no time limit of its own. */
export const HTTP_TIMEOUT_MS = 8000;

/** The answer, whatever its status, or null if none came. Start-up does not wait for axios to load. */
export async function request(
  config: AxiosRequestConfig,
): Promise<{ status: number; data: unknown } | null> {
  try {
    const { default: axios } = await import('axios');
    return await axios.request({ timeout: HTTP_TIMEOUT_MS, validateStatus: null, ...config });
  } catch {
    return null;
  }
}
