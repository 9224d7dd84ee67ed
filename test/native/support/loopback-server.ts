import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';

// Inside Jest's sandbox, Expo has replaced Node's `fetch` with one that needs a native module.
const nodeFetch = runInThisContext('fetch');

/**
 * Starts an HTTP server that records each request and answers with the result of `getResponse`.
 * The global `fetch` can reach this server and no other.
 */
export async function startLoopbackServer(getResponse) {
  const requests = [];
  const server = createServer(async (incoming, outgoing) => {
    const request = { path: incoming.url, headers: incoming.headers, body: await text(incoming) };
    requests.push(request);
    const { status = 200, json = {} } = getResponse(request);
    outgoing.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(json));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { address: host, port } = server.address();
  const origin = `http://${host}:${port}`;

  fetch.mockImplementation(async (url, options) => {
    if (!url.startsWith(`${origin}/`)) throw new TypeError(`Unexpected request to ${url}`);
    return nodeFetch(url, options);
  });

  return { host, port, origin, requests, stop: () => once(server.close(), 'close') };
}
