import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { createFirebaseAccounts } from './src/api/firebase-accounts';
import { initializeFirebase } from './src/api/firebase-client';
import { readFirebaseOptions } from './src/api/firebase-config';
import { createFirestoreBackups } from './src/api/firestore-backups';
import { routes } from './src/bootstrap/routes';
import { ServicesContext, type Services } from './src/bootstrap/services';
import { deviceServices } from './src/device/device-services';
import { startBugsnag } from './src/observability/bugsnag-reporter';

const crashReporter = startBugsnag({
  apiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
  network: deviceServices.network,
});
const { auth, firestore } = initializeFirebase(readFirebaseOptions());

const services: Services = {
  ...deviceServices,
  accounts: createFirebaseAccounts(auth),
  backups: createFirestoreBackups(firestore),
  crashReporter,
};

function App() {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}

registerRootComponent(App);
