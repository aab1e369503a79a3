export const REQUEST_TIMEOUT_MS = 30_000;

/** A failed server request. `status` is the HTTP status, or 0 when no response arrived. */
export class RequestError extends Error {
  constructor({ status, code, message, cause }) {
    super(message, { cause });
    this.name = 'RequestError';
    this.status = status;
    this.code = code;
  }

  /** Whether the user must sign in again. */
  get isRefusal() {
    return this.status === 401 || this.status === 403;
  }

  /** Whether the same request may succeed later. */
  get isTransient() {
    return this.status === 0 || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export function createUnreachableError(target, cause) {
  const message = `No response from ${target}`;
  return new RequestError({ status: 0, code: 'unreachable', message, cause });
}

export function createTimeoutError(target) {
  const message = `No response from ${target} within ${REQUEST_TIMEOUT_MS} ms`;
  return new RequestError({ status: 0, code: 'timeout', message });
}
