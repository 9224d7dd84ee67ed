import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/theme';
import { OPACITY, RADIUS, SIZE, SPACING } from '../theme/tokens';
import { Card } from './Card';
import { Column } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export interface DialogText {
  title: string;
  message?: string;
}

interface DialogProps extends DialogText {
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onDismiss(): void;
  children: ReactNode;
}

/**
 * Opened through `useDialog`. It is an overlay rather than a `Modal`, because iOS cannot present
 * a share sheet, a file picker or another modal while a `Modal` is closing.
 */
export function Dialog({ title, message, onDismiss, children }: DialogProps) {
  const styles = useStyles();
  useAnnouncement(title);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <KeyboardAvoidingView
      role="dialog"
      aria-modal
      aria-label={title}
      behavior="padding"
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <SafeAreaView style={styles.safeArea}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <Card gap="lg" style={styles.panel}>
            <Column gap="xs">
              <Text role="heading" variant="title">
                {title}
              </Text>
              {message !== undefined && <Text color="muted">{message}</Text>}
            </Column>
            {children}
          </Card>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { backgroundColor: colors.scrim, opacity: OPACITY.scrim },
  safeArea: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.md },
  panel: {
    width: '100%',
    maxWidth: SIZE.dialogWidth,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
  },
}));
