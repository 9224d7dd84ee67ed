import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/theme';
import { OPACITY, RADIUS, SIZE, SPACING, TYPOGRAPHY } from '../theme/tokens';

interface PickerPopoverProps {
  /** The bottom edge of the field, in window coordinates. */
  anchorY: number;
  onClose(): void;
  children: ReactNode;
}

/** Holds the iOS picker, which has a fixed width of about 330 points and overflows a column. */
export function PickerPopover({ anchorY, onClose, children }: PickerPopoverProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[styles.window, { paddingBottom: bottom + SPACING.xs }]}
      >
        <Pressable
          accessible={false}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        {/* Shrinks when the panel does not fit under the field. */}
        <View style={[styles.spacer, { height: anchorY + SPACING.xs }]} />
        <View style={styles.panel}>
          {children}
          <Pressable
            role="button"
            onPress={onClose}
            style={({ pressed }) => [styles.button, pressed && styles.pressed]}
          >
            <Text style={styles.buttonLabel}>Done</Text>
          </Pressable>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  window: { flex: 1, alignItems: 'center' },
  scrim: { backgroundColor: colors.scrim, opacity: OPACITY.scrim },
  spacer: { flexShrink: 1, pointerEvents: 'none' },
  panel: {
    backgroundColor: colors.raised,
    borderRadius: RADIUS.sheet,
    borderWidth: SIZE.border,
    borderColor: colors.border,
  },
  button: {
    minHeight: SIZE.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: SIZE.border,
    borderColor: colors.border,
  },
  pressed: { opacity: OPACITY.pressed },
  buttonLabel: { ...TYPOGRAPHY.section, color: colors.text },
}));
