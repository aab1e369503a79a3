import { once } from 'node:events';
import { createServer } from 'node:http';
import { jest } from '@jest/globals';
import { createFunctionsClient } from '../../src/platform/firebase/createFunctionsClient.js';

let server;

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createFunctionsClient({ baseUrl: `http://127.0.0.1:${server.address().port}` });
}

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

test("a function's error keeps its status and code", async () => {
  const client = await startServer((request, response) => {
    response.writeHead(402, { 'Content-Type': 'application/json' });
    response.end('{"error":{"code":"allowance-spent","message":"spent"}}');
  });

  await expect(client.call('name', {})).rejects.toMatchObject({
    status: 402,
    code: 'allowance-spent',
  });
});

test("a captive portal's page counts as unreachable, not as a refusal", async () => {
  const client = await startServer((request, response) => {
    response.writeHead(403, { 'Content-Type': 'text/html' }).end('<p>Log in to the network</p>');
  });

  await expect(client.call('name', {})).rejects.toMatchObject({
    code: 'unreachable',
    isTransient: true,
  });
});

test('a call with no answer times out at 30 s', async () => {
  const client = await startServer(() => {});
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

  const call = client.call('name', {});
  jest.advanceTimersByTime(30_000);

  await expect(call).rejects.toMatchObject({ code: 'timeout', isTransient: true });
});
