/** An error that is sent to the caller as `{ error: { code, message } }` with an HTTP status. */
export class HttpError extends Error {
  constructor(status, code, message) {
    super(message);
    this.name = 'HttpError';
    this.status = status;
    this.code = code;
  }
}
