import axios, { type AxiosRequestConfig } from 'axios';

/** Android gives a request no time limit of its own. */
export const HTTP_TIMEOUT_MS = 8000;

/** The response, whatever its status. If none came, `onError` gets the cause and the result is null. */
export async function request(
  config: AxiosRequestConfig,
  onError?: (error: unknown) => void,
): Promise<{ status: number; data: unknown } | null> {
  try {
    return await axios.request({ timeout: HTTP_TIMEOUT_MS, validateStatus: null, ...config });
  } catch (error) {
    onError?.(error);
    return null;
  }
}
