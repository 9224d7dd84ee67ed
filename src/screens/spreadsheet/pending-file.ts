import type { PickedFile } from '../../device/device-types';

// Passes the file from Settings to the import screen; route parameters hold only strings.
let pendingFile: PickedFile | undefined;

export function getPendingFile(): PickedFile | undefined {
  return pendingFile;
}

export function setPendingFile(file: PickedFile | undefined): void {
  pendingFile = file;
}
