import { View } from 'react-native';

import { createStylesHook } from '../theme/theme';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
}

const MAX_CHIP_WIDTH = 240;
// Lets the five type filters fit between the gutters at 390 points.
const CHIP_PADDING = 10;

export function Chip({ label, onPress, role = 'button', isSelected = false, icon }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAction' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} color={color} />}
        <Text variant="chip" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    justifyContent: 'center',
    minWidth: SIZE.touchTarget,
    maxWidth: MAX_CHIP_WIDTH,
    flexShrink: 1,
  },
  pill: {
    minHeight: SIZE.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: CHIP_PADDING,
    backgroundColor: colors.card,
    borderRadius: RADIUS.pill,
    borderWidth: SIZE.border,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.action, borderColor: colors.action },
}));
