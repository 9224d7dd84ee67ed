import { DEV_SUITE, TEST_SUITE, type EmulatorSuite } from '../test/emulator/suites';

/** The emulators that the dev entry connects to. */
export const emulatorSuite: EmulatorSuite =
  process.env.EXPO_PUBLIC_EMULATOR_SUITE === TEST_SUITE.name
    ? TEST_SUITE
    : { ...DEV_SUITE, host: process.env.EXPO_PUBLIC_EMULATOR_HOST || DEV_SUITE.host };
