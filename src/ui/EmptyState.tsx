import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../theme/theme';
import { SIZE, SPACING, type ColorName } from '../theme/tokens';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  /** The next step. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** Stands in for content that is empty or failed to load. */
export function EmptyState({ icon, color = 'text', title, message, children }: EmptyStateProps) {
  return (
    <Column gap="md" justify="center" style={styles.container}>
      <Column gap="xs" align="center">
        <IconTile icon={icon} color={color} shape="largeDisc" />
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {children && <Column gap="xs">{children}</Column>}
    </Column>
  );
}

export function LoadingState({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <Column align="center" justify="center" style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.muted} />
      <Text role="status" variant="label" color="muted">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZE.dialogWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xl,
  },
});
