import {
  createTimeoutError,
  createUnreachableError,
  REQUEST_TIMEOUT_MS,
  RequestError,
} from '../../utils/RequestError.js';

async function fetchJson(url, options) {
  const response = await fetch(url, options);
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  return { status: response.status, body: isJson ? await response.json() : null };
}

/** Calls the Cloud Functions under `baseUrl`. Every failure rejects with a RequestError. */
export function createFunctionsClient({ baseUrl }) {
  async function sendRequest(name, { params = {}, bytes, idToken }) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const query = bytes ? `?${new URLSearchParams(params)}` : '';
    try {
      return await fetchJson(`${baseUrl}/${name}${query}`, {
        method: 'POST',
        headers: {
          'Content-Type': bytes ? 'application/octet-stream' : 'application/json',
          ...(idToken && { Authorization: `Bearer ${idToken}` }),
        },
        body: bytes ?? JSON.stringify(params),
        signal: controller.signal,
      });
    } catch (error) {
      throw controller.signal.aborted
        ? createTimeoutError(name)
        : createUnreachableError(name, error);
    } finally {
      clearTimeout(timer);
    }
  }

  async function call(name, request) {
    const { status, body } = await sendRequest(name, request);
    if (body?.error) throw new RequestError({ status, ...body.error });
    // Any other answer comes from a proxy or a captive portal, not from the function.
    if (status !== 200 || body === null) throw createUnreachableError(name);
    return body;
  }

  return { call };
}
