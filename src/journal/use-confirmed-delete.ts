import { playHaptic } from '../device/haptics';
import { goBack } from '../navigation/go-back';
import type { DialogText } from '../ui/Dialog';
import { useDialog } from '../ui/DialogProvider';
import { useCommit, type PlanChange } from './use-commit';

/** Returns a handler that asks, closes the current screen, and commits `planDelete`. */
export function useConfirmedDelete(
  question: DialogText,
  planDelete: PlanChange,
): () => Promise<void> {
  const { confirm } = useDialog();
  const commitChange = useCommit();
  return async () => {
    if (!(await confirm({ ...question, confirmLabel: 'Delete', isDestructive: true }))) return;
    playHaptic('delete');
    // Closing first keeps the screen from flashing "Not found" as it slides away.
    goBack();
    await commitChange(planDelete);
  };
}
