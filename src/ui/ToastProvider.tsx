import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '../bootstrap/required-context';
import { createStylesHook } from '../theme/theme';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { STATUS_ICONS, type Status } from './Notice';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

interface ToastOptions {
  status: Status;
  message: string;
}

const VISIBLE_DURATION_MS: Record<Status, number> = { success: 3000, warning: 6000, danger: 6000 };

const [ToastContext, useToast] =
  createRequiredContext<(options: ToastOptions) => void>('ToastContext');
/** Returns `showToast`. */
export { useToast };

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions>();

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(undefined), VISIBLE_DURATION_MS[toast.status]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

function Toast({ status, message }: ToastOptions) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <View style={[styles.container, { top: top + SPACING.xs }]}>
      <Row role={status === 'danger' ? 'alert' : 'status'} gap="xs" style={styles.toast}>
        <Icon name={STATUS_ICONS[status]} color={status} size="lg" />
        <Text variant="label">{message}</Text>
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: SIZE.dialogWidth,
    minHeight: SIZE.addButton,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.raised,
    borderRadius: RADIUS.container,
    borderWidth: SIZE.border,
    borderColor: colors.borderStrong,
  },
}));
