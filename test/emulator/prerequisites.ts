import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

export function assertToolsInstalled(env: NodeJS.ProcessEnv): void {
  if (spawnSync('java', ['-version'], { env }).status !== 0) {
    throw new Error('Java was not found on PATH. Install a JDK for the Firestore emulator.');
  }
  if (spawnSync('firebase', ['--version'], { env }).status !== 0) {
    throw new Error(
      'The Firebase CLI was not found on PATH. Run: npm install -g firebase-tools@14',
    );
  }
}

/** Without `host`, checks every interface. */
export async function assertPortFree(port: number, host?: string): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Stop the process that listens on it and try again.`);
  }
  await once(server.close(), 'close');
}
