import { once } from 'node:events';
import { createReadStream, existsSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { LOOPBACK_HOST } from '../../emulator/suites';

const PORT = 18081;
export const STATIC_SERVER_URL = `http://${LOOPBACK_HOST}:${PORT}`;

const EXPORT_DIRECTORY = path.resolve(__dirname, '../../../dev/dist');
const INDEX_PATH = path.join(EXPORT_DIRECTORY, 'index.html');
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

/** Serves the web export. Unlike `expo serve`, it answers a route's path with `index.html`. */
export async function startStaticServer(): Promise<void> {
  if (!existsSync(INDEX_PATH)) throw new Error(`${INDEX_PATH} is missing. Run: npm run build:web`);
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', STATIC_SERVER_URL);
    const requestedPath = path.join(EXPORT_DIRECTORY, decodeURI(pathname));
    const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    const filePath = isFile ? requestedPath : INDEX_PATH;
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    createReadStream(filePath).pipe(response.setHeader('Content-Type', contentType));
  });
  await once(server.unref().listen(PORT, LOOPBACK_HOST), 'listening');
}
