import { useState } from 'react';

import { useServices } from '../../bootstrap/services';
import { useErrorHandler } from '../../bootstrap/use-error-handler';
import type { PickedFile } from '../../device/device-types';

/** `onPick` is not called when the player cancels. */
export function useFilePicker(onPick: (file: PickedFile) => void) {
  const { sharing } = useServices();
  const handleError = useErrorHandler();
  const [isPicking, setIsPicking] = useState(false);

  async function pickFile() {
    setIsPicking(true);
    try {
      const file = await sharing.pickFile();
      if (file) onPick(file);
    } catch (error) {
      handleError(error, 'Could not open the file. Try again.');
    }
    setIsPicking(false);
  }

  return { pickFile, isPicking };
}
