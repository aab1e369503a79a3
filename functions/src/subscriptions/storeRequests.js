import { HttpError } from '../http/HttpError.js';

/** Two requests in sequence must fit in the phone's timeout of 30 s. */
const STORE_TIMEOUT_MS = 10_000;

export const STORE_UNAVAILABLE_CODE = 'store-unavailable';

/** An answer that says nothing about the purchase. Phones and both stores retry on status 503. */
export function createStoreError(storeName, reason) {
  return new HttpError(503, STORE_UNAVAILABLE_CODE, `${storeName} request failed: ${reason}`);
}

/** Resolves to `{ status, body }`. `body` is null unless the response is JSON. */
export async function requestStore({ storeName, url, method = 'GET', getBearerToken }) {
  try {
    const response = await fetch(url, {
      method,
      headers: { Authorization: `Bearer ${await getBearerToken()}` },
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return { status: response.status, body: isJson ? await response.json() : null };
  } catch (error) {
    throw createStoreError(storeName, error.message);
  }
}
