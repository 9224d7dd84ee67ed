import { once } from 'node:events';
import { createServer, request, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { ACTIVE_SUITE } from '../../emulator/test-run';

/** With `loseReply`, the request reaches the server and the connection closes before its reply. */
export type Fault = 'cut' | 'hang' | 'loseReply';

/** The chunk index or meta document that a Firestore REST request writes, if any. */
export function parseWriteTarget(body: string): number | 'meta' | undefined {
  const match = /^{"writes":\[{"update":{"name":"[^"]+\/backups\/\d+(?:\/chunks\/(\d+))?"/.exec(
    body,
  );
  if (!match) return undefined;
  return match[1] === undefined ? 'meta' : Number(match[1]);
}

/** A loopback proxy in front of the Firestore emulator that fails the writes a test selects. */
export async function startFaultProxy() {
  const { host, ports } = ACTIVE_SUITE;
  const faults = new Map<ReturnType<typeof parseWriteTarget>, Fault>();
  const deliveredIndexes: number[] = [];

  const server = createServer(async (incoming, outgoing) => {
    const body = await buffer(incoming);
    const target = parseWriteTarget(body.toString());
    const fault = faults.get(target);
    if (fault === 'hang') return;
    if (fault === 'cut') return outgoing.destroy();

    const { url: path, method, headers } = incoming;
    const upstream = request({ host, port: ports.firestore, path, method, headers }).end(body);
    const [reply] = (await once(upstream, 'response')) as [IncomingMessage];
    const replyBody = await buffer(reply);
    if (typeof target === 'number') deliveredIndexes.push(target);
    if (fault === 'loseReply') return outgoing.destroy();
    outgoing.writeHead(reply.statusCode!, reply.headers).end(replyBody);
  });
  await once(server.listen(0, host), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    faults,
    /** One entry for each chunk write that reached the emulator. */
    deliveredIndexes,
    suite: { ...ACTIVE_SUITE, ports: { ...ports, firestore: port } },
    stop: () => server.close().closeAllConnections(),
  };
}
