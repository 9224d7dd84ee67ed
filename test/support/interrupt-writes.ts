import { restartDevice, type MemoryDevice } from './memory-device';

/**
 * Runs `operation` on copies of `initialDevice`, ending the process after 0, 1, 2... writes until a
 * run completes. Each key of a multiSet or multiRemove, and each PNG, is one write. Returns the
 * restarted devices in that order.
 */
export async function interruptEachWrite(
  initialDevice: MemoryDevice,
  operation: (device: MemoryDevice) => Promise<unknown>,
): Promise<MemoryDevice[]> {
  const restartedDevices: MemoryDevice[] = [];
  let isInterrupted = true;
  while (isInterrupted) {
    const device = restartDevice(initialDevice);
    let writeCount = 0;
    isInterrupted = false;
    const shouldFail = () => {
      writeCount += 1;
      isInterrupted = writeCount > restartedDevices.length;
      return isInterrupted;
    };
    device.storage.failWrites(shouldFail);
    device.drawingStore.failPuts(shouldFail);
    device.drawingStore.failRemovals(shouldFail);
    await operation(device).catch((error: unknown) => {
      if (!isInterrupted) throw error;
    });
    restartedDevices.push(restartDevice(device));
  }
  return restartedDevices;
}
