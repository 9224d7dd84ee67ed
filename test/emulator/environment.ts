import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { LOOPBACK_HOST, type EmulatorSuite } from './suites';

/** Points the admin SDK at the emulators and stops it probing the cloud metadata address. */
export function getAdminEnvironment({ projectId, host, ports }: EmulatorSuite) {
  return {
    GCLOUD_PROJECT: projectId,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${ports.hub}`,
  };
}

/**
 * Isolates the Firebase CLI from the developer's login and turns off its outbound requests:
 * update checks, analytics, the message of the day and the editor webhook.
 */
export function prepareCliEnvironment(
  suite: EmulatorSuite,
  configDirectory: string,
): NodeJS.ProcessEnv {
  const storeDirectory = path.join(configDirectory, 'configstore');
  mkdirSync(storeDirectory, { recursive: true });
  writeFileSync(
    path.join(storeDirectory, 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() }, usage: false }),
  );
  return {
    ...process.env,
    ...getAdminEnvironment(suite),
    CI: 'true',
    XDG_CONFIG_HOME: configDirectory,
    VSCODE_WEBHOOK_PORT: String(suite.ports.hub),
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    npm_config_update_notifier: 'false',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  };
}
