import { logger } from 'firebase-functions';
import { onRequest } from 'firebase-functions/https';
import { describeSchemaError } from '../../domain/fieldSchemas.js';
import { authenticateRequest } from './authenticateRequest.js';
import { HttpError } from './HttpError.js';

/** A binary body carries its parameters in the query string. Any other body is JSON. */
function parseParams(schema, request) {
  const input = request.is('application/octet-stream') ? request.query : request.body;
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new HttpError(400, 'invalid-parameter', describeSchemaError(result.error));
  }
  return result.data;
}

function sendError(response, error) {
  if (error instanceof HttpError) {
    response.status(error.status).json({ error: { code: error.code, message: error.message } });
    return;
  }
  logger.error(error);
  response.status(500).json({ error: { code: 'internal', message: 'Internal server error' } });
}

function createEndpoint(options, handleRequest) {
  return onRequest(options, async (request, response) => {
    response.set('Cache-Control', 'no-store');
    try {
      if (request.method !== 'POST') {
        throw new HttpError(
          405,
          'invalid-method',
          `method must be POST, received ${request.method}`,
        );
      }
      response.json((await handleRequest(request)) ?? {});
    } catch (error) {
      sendError(response, error);
    }
  });
}

/** Creates a function that needs no sign-in. `handle({ params, request })` returns the JSON result. */
export function createPublicEndpoint({ schema, handle, options = {} }) {
  return createEndpoint(options, (request) =>
    handle({ params: parseParams(schema, request), request }),
  );
}

/**
 * Creates a function for a signed-in user. `handle({ uid, token, params, request })` returns the
 * JSON result. `uid` comes from the verified token and never from the request body.
 */
export function createUserEndpoint({ auth, schema, handle, options = {} }) {
  return createEndpoint(options, async (request) => {
    const token = await authenticateRequest(auth, request);
    return handle({ uid: token.uid, token, params: parseParams(schema, request), request });
  });
}
