import AsyncStorage from '@react-native-async-storage/async-storage';

import { fileDrawingStore } from '../db/file-drawing-store';
import { cacheFiles } from './cache-files';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { network } from './network';
import { sharing } from './sharing';

/** The services that iOS and Android provide. */
export const deviceServices = {
  storage: AsyncStorage,
  drawingStore: fileDrawingStore,
  cacheFiles,
  sharing,
  network,
  DateTimePicker: NativeDateTimePicker,
};
