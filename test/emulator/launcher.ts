import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import firebaseConfig from '../../firebase.json';
import { prepareCliEnvironment } from './environment';
import { assertPortFree, assertToolsInstalled } from './prerequisites';
import { LOOPBACK_HOST, type EmulatorSuite } from './suites';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const POLL_INTERVAL_MS = 200;
const READY_MARKER = 'EMULATORS_READY';
// `emulators:exec` shuts down cleanly when this script exits, and the script exits when our end of
// its stdin closes. The emulators therefore stop even if this process is killed.
const KEEP_ALIVE_SCRIPT = `node -e "console.log('${READY_MARKER}'); process.stdin.resume()"`;

function writeSuiteConfig({ name, host, ports }: EmulatorSuite): string {
  const emulators = {
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
    functions: { host: LOOPBACK_HOST, port: ports.functions },
    eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
    tasks: { host: LOOPBACK_HOST, port: ports.tasks },
    hub: { host: LOOPBACK_HOST, port: ports.hub },
    logging: { host: LOOPBACK_HOST, port: ports.logging },
    ui: { enabled: false },
    singleProjectMode: false,
  };
  // The CLI refuses rules and functions outside the directory of its config file.
  const configPath = path.join(ROOT_DIRECTORY, `.firebase.${name}.json`);
  writeFileSync(configPath, JSON.stringify({ ...firebaseConfig, emulators }));
  return configPath;
}

async function waitUntilReady(cli: ChildProcess, logPath: string): Promise<void> {
  const readLog = () => readFileSync(logPath, 'utf8');
  while (!readLog().includes(READY_MARKER)) {
    if (cli.exitCode !== null || cli.signalCode !== null) {
      throw new Error(`The Firebase emulators exited during startup:\n${readLog()}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/**
 * Starts Auth, Firestore and Functions, and resolves with a function that stops them.
 * With `persistData`, accounts and documents are exported on stop and imported on the next start.
 */
export async function startEmulators(
  suite: EmulatorSuite,
  { persistData = false } = {},
): Promise<() => Promise<void>> {
  const stateDirectory = path.join(ROOT_DIRECTORY, '.emulators', suite.name);
  const env = prepareCliEnvironment(suite, stateDirectory);
  assertToolsInstalled(env);
  for (const port of Object.values(suite.ports)) await assertPortFree(port, suite.host);
  execFileSync('npm', ['run', '--silent', 'build', '--workspace', 'functions'], {
    cwd: ROOT_DIRECTORY,
    env,
    stdio: 'inherit',
  });

  const configPath = writeSuiteConfig(suite);
  const cliArguments = [
    'emulators:exec',
    KEEP_ALIVE_SCRIPT,
    '--only=auth,firestore,functions',
    `--project=${suite.projectId}`,
    `--config=${configPath}`,
  ];
  if (persistData) {
    const dataDirectory = path.join(stateDirectory, 'data');
    mkdirSync(dataDirectory, { recursive: true });
    cliArguments.push(`--import=${dataDirectory}`, '--export-on-exit');
  }

  const logPath = path.join(stateDirectory, 'emulators.log');
  const logDescriptor = openSync(logPath, 'w');
  const cli = spawn('firebase', cliArguments, {
    cwd: stateDirectory,
    env,
    stdio: ['pipe', logDescriptor, logDescriptor],
    // A repeated Ctrl-C would make the CLI skip the export and orphan the Java process.
    detached: true,
  });
  closeSync(logDescriptor);
  const exited = once(cli, 'exit').finally(() => rmSync(configPath));
  await waitUntilReady(cli, logPath);

  return async function stopEmulators() {
    cli.stdin?.end();
    await exited;
  };
}
