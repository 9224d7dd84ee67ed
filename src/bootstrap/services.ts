import type { ComponentType } from 'react';

import type { AccountService } from '../api/account-service';
import type { BackupService } from '../api/backup-service';
import type { DrawingStore } from '../db/drawing-store';
import type { KeyValueStorage } from '../db/key-value-storage';
import type { CacheFiles, DateTimePickerProps, Network, Sharing } from '../device/device-types';
import type { CrashReporter } from '../observability/crash-reporter';
import { createRequiredContext } from './required-context';

/** Everything that an entry point injects into the app. */
export interface Services {
  accounts: AccountService;
  backups: BackupService;
  storage: KeyValueStorage;
  drawingStore: DrawingStore;
  cacheFiles: CacheFiles;
  sharing: Sharing;
  network: Network;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
