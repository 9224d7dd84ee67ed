import { browserLocalPersistence } from 'firebase/auth';

import { network } from '../src/device/network';
import { renderSketchPng } from '../src/drawing/render-png';
import { cacheFiles } from './browser/cache-files';
import { CoveredScreenStyle } from './browser/CoveredScreenStyle';
import { DateTimePicker } from './browser/DateTimePicker';
import { drawingStore, readAllPngs } from './browser/drawing-store';
import { sharing } from './browser/sharing';
import { storage } from './browser/storage';
import { createDevServices } from './dev-services';
import { DevRoot } from './DevRoot';

const services = createDevServices(
  { storage, drawingStore, cacheFiles, sharing, network, DateTimePicker },
  browserLocalPersistence,
);

// Browser tests seed, inspect and fail the stand-ins through this global.
Object.assign(globalThis, { courtjot: { services, readAllPngs, renderSketchPng } });

export function BrowserApp() {
  return (
    <>
      <CoveredScreenStyle />
      <DevRoot services={services} />
    </>
  );
}
