import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useDialog } from '../ui/DialogProvider';

/** Asks before any navigation, including the system's back, removes a screen with `hasChanges`. */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => Promise<void>): void {
  const navigation = useNavigation();
  const { confirm } = useDialog();

  usePreventRemove(hasChanges, async ({ data }) => {
    const isConfirmed = await confirm({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      cancelLabel: 'Keep editing',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDiscard?.();
    navigation.dispatch(data.action);
  });
}
