import Bugsnag, { type Config, type Event } from '@bugsnag/expo';
import { configure as configureNetInfo } from '@react-native-community/netinfo';

import type { Network } from '../device/device-types';
import type { CrashReporter } from './crash-reporter';
import { redactEvent } from './redact-event';

interface BugsnagOptions {
  /** When absent or empty, Bugsnag is not started and reports are discarded. */
  apiKey: string | undefined;
  network: Network;
  /** Defaults to Bugsnag's hosted service. */
  endpoints?: Config['endpoints'];
}

const DISABLED_REPORTER: CrashReporter = { setUserId() {}, reportError() {} };

function startClient({ apiKey, network, endpoints }: BugsnagOptions): CrashReporter {
  let userId: string | undefined;

  async function prepareEvent(event: Event): Promise<boolean> {
    // Redaction comes first: Bugsnag sends the event even if this callback rejects.
    redactEvent(event);
    // By default Bugsnag adds a persistent device id, and uses it as the id of a signed-out user.
    event.setUser(userId);
    event.device.id = undefined;
    return network.isOnline();
  }

  // Bugsnag subscribes to NetInfo, which on iOS would poll a Google URL every minute.
  configureNetInfo({ reachabilityShouldRun: () => false });
  const client = Bugsnag.start({
    apiKey,
    endpoints,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    // Matches every metadata key: Bugsnag copies a thrown non-error value into the metadata.
    redactedKeys: [/.*/],
    logger: null,
    onError: prepareEvent,
  });

  return {
    setUserId(uid) {
      userId = uid;
    },
    // `notify` accepts any value at run time.
    reportError: (error) => client.notify(error as Error),
  };
}

/** Also installs the handlers for uncaught exceptions and unhandled rejections. Never throws. */
export function startBugsnag(options: BugsnagOptions): CrashReporter {
  if (!options.apiKey) return DISABLED_REPORTER;
  try {
    return startClient(options);
  } catch (error) {
    // Bugsnag reads the keychain while it starts, and a failure there must not block the launch.
    console.warn('Bugsnag did not start', error);
    return DISABLED_REPORTER;
  }
}
