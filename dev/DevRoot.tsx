import { ExpoRoot } from 'expo-router';

import { routes } from '../src/bootstrap/routes';
import { ServicesContext, type Services } from '../src/bootstrap/services';

export function DevRoot({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
