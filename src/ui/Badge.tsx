import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/theme';
import { COMPACT_FONT_SCALE, getTint, RADIUS, SPACING, type ColorName } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color: ColorName;
  icon?: IconName;
}

export function Badge({ label, color, icon }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <Row gap="xxs" style={[styles.badge, { backgroundColor: getTint(colors[color]) }]}>
      {icon && <Icon name={icon} size="sm" color={color} />}
      <Text variant="caption" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xxs, borderRadius: RADIUS.pill },
});
