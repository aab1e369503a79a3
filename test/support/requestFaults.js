import { createUnreachableError } from '../../src/utils/RequestError.js';

/** What can happen to a request. Each fault takes a function that sends it. */
export const REQUEST_FAULTS = {
  none: (sendCall) => sendCall(),
  lostRequest: () => Promise.reject(createUnreachableError('request')),
  lostResponse: (sendCall) => sendCall().then(REQUEST_FAULTS.lostRequest),
  repeatedRequest: (sendCall) => sendCall().then(sendCall),
};
