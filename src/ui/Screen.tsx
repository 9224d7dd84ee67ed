import { createContext, useContext, type ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/theme';
import { SIZE, SPACING } from '../theme/tokens';
import { Header, type HeaderProps } from './Header';

export interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** Absolutely positioned above the content. */
  overlay?: ReactNode;
}

/** The height that floating controls cover above the bottom safe area. */
export const BottomOverlayContext = createContext(0);

/** The page background, top safe area and centred column. Use it directly around a list. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

/** The gutters of scrolling content, and the bottom padding that clears floating controls. */
export function useContentPadding(hasFooter = false): ViewStyle {
  const coveredHeight = useSafeAreaInsets().bottom + useContext(BottomOverlayContext);
  return {
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.lg + (hasFooter ? 0 : coveredHeight),
  };
}

export function ScreenFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: bottom + SPACING.sm }]}>{children}</View>;
}

/** A header above scrolling content. A screen with text inputs uses `FormScreen`. */
export function Screen({ children, footer, overlay, ...headerProps }: ScreenProps) {
  const styles = useStyles();
  const padding = useContentPadding(Boolean(footer));
  return (
    <ScreenFrame>
      <Header {...headerProps} />
      <ScrollView tabIndex={0} contentContainerStyle={[styles.content, padding]}>
        {children}
      </ScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
      {overlay}
    </ScreenFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: SIZE.columnWidth, alignSelf: 'center' },
  content: { flexGrow: 1, gap: SPACING.lg },
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    backgroundColor: colors.page,
    borderTopWidth: SIZE.border,
    borderColor: colors.border,
  },
}));
