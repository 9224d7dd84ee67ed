import { TEST_SUITE } from '../test/emulator/suites';
import { spawnExpo } from './expo-cli';

const expo = spawnExpo(['export', '--platform', 'web', '--source-maps'], {
  EXPO_PUBLIC_EMULATOR_SUITE: TEST_SUITE.name,
});
expo.on('exit', (exitCode) => process.exit(exitCode ?? 1));
