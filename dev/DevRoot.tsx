import { ExpoRoot } from 'expo-router';

import { ServicesContext, type Services } from '../src/bootstrap/services';

const routes = require.context('../app');

export function DevRoot({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
