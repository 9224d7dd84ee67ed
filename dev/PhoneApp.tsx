import { deviceServices } from '../src/device/device-services';
import { createDevServices } from './dev-services';
import { DevRoot } from './DevRoot';

const services = createDevServices(deviceServices);

export function PhoneApp() {
  return <DevRoot services={services} />;
}
