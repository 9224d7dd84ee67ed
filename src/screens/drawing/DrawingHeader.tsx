import { StyleSheet, View } from 'react-native';

import type { Background } from '../../core/drawings';
import { COMPACT_FONT_SCALE, SIZE, SPACING } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';

const BACKGROUND_OPTIONS: { value: Background; label: string }[] = [
  { value: 'court', label: 'Court' },
  { value: 'blank', label: 'Blank' },
];

// Wrapping text would take its height from the canvas.
const SINGLE_LINE_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
};

interface DrawingHeaderProps {
  hint: string;
  background: Background;
  onBackgroundChange(background: Background): void;
  onCancel(): void;
}

export function DrawingHeader({
  hint,
  background,
  onBackgroundChange,
  onCancel,
}: DrawingHeaderProps) {
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton icon="close" label="Cancel" onPress={onCancel} />
      <Column fill gap="none">
        <Text role="heading" variant="title" {...SINGLE_LINE_PROPS}>
          Drawing
        </Text>
        <Text variant="metadata" color="muted" {...SINGLE_LINE_PROPS}>
          {hint}
        </Text>
      </Column>
      <View style={styles.backgrounds}>
        <SegmentedControl
          label="Background"
          options={BACKGROUND_OPTIONS}
          value={background}
          onChange={onBackgroundChange}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  backgrounds: { width: 3 * SIZE.touchTarget },
});
