import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, SIZE, SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back button. */
  onBack?(): void;
  /** At most one control, on the right. */
  action?: ReactNode;
}

export function Header({ title, subtitle, onBack, action }: HeaderProps) {
  return (
    <Row style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      <Column fill gap="none">
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text color="muted" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.touchTarget + 2 * SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
