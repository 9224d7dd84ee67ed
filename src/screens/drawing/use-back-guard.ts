import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { useDialog } from '../../ui/DialogProvider';

/** Makes the system's back action call `onCancel`, after a question if `hasEditedStrokes`. */
export function useBackGuard(hasEditedStrokes: boolean, onCancel: () => void): void {
  const navigation = useNavigation();
  const dialog = useDialog();

  // On iOS a stroke drawn to the right would otherwise start the swipe-back gesture.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  const confirmDiscard = () =>
    dialog.confirm({
      title: 'Discard these strokes?',
      message: 'Your changes to the drawing will be lost. Tap Done to keep them.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep drawing',
      isDestructive: true,
    });

  usePreventRemove(true, async () => {
    if (!hasEditedStrokes || (await confirmDiscard())) onCancel();
  });
}
