import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/tokens';
import { Header } from './Header';
import { ScreenFooter, ScreenFrame, useContentPadding, type ScreenProps } from './Screen';

/** A screen that keeps `footer` above the keyboard and the caret above `footer`. */
export function FormScreen({ children, footer, ...headerProps }: Omit<ScreenProps, 'overlay'>) {
  const padding = useContentPadding(Boolean(footer));
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame>
      <Header {...headerProps} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        // The open keyboard covers the bottom safe area, so the footer's inset is cancelled.
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.md } });
