import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { COLORS } from '../../src/theme/tokens';

const PROJECT_ROOT = path.join(__dirname, '../..');

// Introspection runs every config plugin without writing a native project.
const configJson = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
const { android } = JSON.parse(configJson)._internal.modResults;
const { manifest } = android.manifest;

test("raises AsyncStorage's size limit on Android", () => {
  expect(android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '2048' }),
  );
});

test("disables Android's automatic backup", () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test("keeps only network access and vibration from the template's permissions", () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(permissions).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
});

test.each([
  ['light', android.colors],
  ['dark', android.colorsNight],
])("matches the %s theme in Android's splash and dialogs", (colorScheme, { resources }) => {
  const colorsByName = Object.fromEntries(resources.color.map(({ $, _ }) => [$.name, _]));

  expect(colorsByName).toMatchObject({
    splashscreen_background: COLORS[colorScheme].page,
    colorAccent: COLORS[colorScheme].success,
  });
});

test.each([...new Set(configJson.match(/\.\/assets\/[\w.-]+/g))])('%s exists', (assetPath) => {
  expect(existsSync(path.join(PROJECT_ROOT, assetPath))).toBe(true);
});
