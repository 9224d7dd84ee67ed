import { useEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { createStylesHook, useTheme } from '../theme/theme';
import { OPACITY, RADIUS, SIZE, SPACING } from '../theme/tokens';
import { Header } from './Header';
import { IconButton } from './IconButton';
import { Column } from './Layout';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called after the closing animation; the owner then unmounts the sheet. */
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet that opens when it mounts. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const sheetRef = useRef<ActionSheetRef>(null);
  // The library does not reposition an open sheet when a tablet window is resized, so it remounts.
  const windowHeight = useWindowDimensions().height;
  // The library's own keyboard handling relies on events that Android may not send to a modal.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  useEffect(() => {
    sheetRef.current?.show();
  }, [windowHeight]);

  return (
    <ActionSheet
      key={windowHeight}
      ref={sheetRef}
      onClose={onClose}
      keyboardHandlerEnabled={false}
      backdropProps={{ accessible: false }}
      containerStyle={styles.sheet}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={OPACITY.scrim}
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        <Header
          title={title}
          subtitle={subtitle}
          action={
            <IconButton icon="close" label="Close" onPress={() => sheetRef.current?.hide()} />
          }
        />
        <Column style={styles.content}>{children}</Column>
      </ScrollView>
      <View style={{ height: keyboardHeight }} />
    </ActionSheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: {
    maxWidth: SIZE.columnWidth,
    backgroundColor: colors.page,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
}));
