import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { assertPortFree, assertToolsInstalled } from '../../test/emulator/prerequisites';
import { LOOPBACK_HOST } from '../../test/emulator/suites';

function checkPathWith(toolNames) {
  const directory = mkdtempSync(path.join(tmpdir(), 'courtjot-tools-'));
  try {
    for (const name of toolNames) {
      writeFileSync(path.join(directory, name), '#!/bin/sh\n', { mode: 0o755 });
    }
    assertToolsInstalled({ PATH: directory });
  } finally {
    rmSync(directory, { recursive: true });
  }
}

test('names a missing Java', () => {
  expect(() => checkPathWith(['firebase'])).toThrow('Java was not found');
});

test('names a missing Firebase CLI', () => {
  expect(() => checkPathWith(['java'])).toThrow('The Firebase CLI was not found');
});

test('names a port that is in use', async () => {
  const server = createServer().unref().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address();
  await expect(assertPortFree(port, LOOPBACK_HOST)).rejects.toThrow(`Port ${port} is in use`);
  server.close();
});
