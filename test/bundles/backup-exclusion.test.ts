import { execFileSync } from 'node:child_process';

import { addBackupExclusion } from '../../plugins/with-documents-backup-exclusion';

// The file that `expo prebuild` starts from, so an Expo upgrade that moves the anchor fails here.
const templateSource = execFileSync(
  'tar',
  ['-xzOf', require.resolve('expo/template.tgz'), 'package/ios/HelloWorld/AppDelegate.swift'],
  { encoding: 'utf8' },
);

test("adds the exclusion to the launch method of Expo's AppDelegate", () => {
  const methods = addBackupExclusion(templateSource).split(' func ');

  expect(methods.find((method) => method.includes('didFinishLaunching'))).toContain(
    'isExcludedFromBackup = true',
  );
});

test('changes nothing on a second prebuild', () => {
  const patchedSource = addBackupExclusion(templateSource);

  expect(addBackupExclusion(patchedSource)).toBe(patchedSource);
});

test('fails the prebuild when the launch method is missing', () => {
  expect(() => addBackupExclusion('class AppDelegate {}')).toThrow('AppDelegate.swift has no line');
});
