import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { useContentPadding } from './Screen';

// FlashList's default anchors the old first row, which would hide a row inserted above it.
const NO_SCROLL_ANCHOR = { disabled: true };

function Separator() {
  return <View style={styles.separator} />;
}

/** A virtualised list of cards that fills the rest of a `ScreenFrame`. */
export function CardList<Item>(listProps: FlashListProps<Item>) {
  const padding = useContentPadding();
  return (
    <FlashList
      contentContainerStyle={padding}
      ItemSeparatorComponent={Separator}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ separator: { height: SPACING.xs } });
