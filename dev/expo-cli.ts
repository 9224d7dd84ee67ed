import { spawn, type ChildProcess } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';

const OFFLINE_DEFAULTS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

function copyCanvasKit(): void {
  for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
    cpSync(
      require.resolve(`canvaskit-wasm/bin/full/${fileName}`),
      path.join(__dirname, 'public', fileName),
    );
  }
}

/** Runs the Expo CLI on the dev project, attached to this terminal. */
export function spawnExpo(cliArguments: string[], env: Record<string, string> = {}): ChildProcess {
  copyCanvasKit();
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: __dirname,
    env: { ...OFFLINE_DEFAULTS, ...process.env, ...env },
    stdio: 'inherit',
  });
}
