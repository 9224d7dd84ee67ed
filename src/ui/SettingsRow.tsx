import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../theme/theme';
import { SPACING, type ColorName } from '../theme/tokens';
import { TouchableCard } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SettingsRowProps {
  icon: IconName;
  color?: ColorName;
  /** Also the whole accessible name; `subtitle` is the hint. */
  label: string;
  subtitle?: string;
  onPress(): void;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function SettingsRow({
  icon,
  color = 'text',
  label,
  subtitle,
  onPress,
  isBusy,
}: SettingsRowProps) {
  const { colors } = useTheme();
  return (
    <TouchableCard
      aria-label={label}
      aria-busy={isBusy}
      accessibilityHint={subtitle}
      onPress={isBusy ? undefined : () => onPress()}
      style={styles.row}
    >
      <Row>
        <IconTile icon={icon} color={color} />
        <Column fill gap="none">
          <Text variant="label" color={color === 'danger' ? 'danger' : 'text'}>
            {label}
          </Text>
          {subtitle !== undefined && (
            <Text variant="metadata" color="muted">
              {subtitle}
            </Text>
          )}
        </Column>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.muted} />
        ) : (
          <Icon name="chevron-forward" color="muted" />
        )}
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({ row: { padding: SPACING.sm } });
