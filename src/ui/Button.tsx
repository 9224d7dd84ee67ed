import { ActivityIndicator } from 'react-native';

import { createStylesHook, useTheme } from '../theme/theme';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAction',
  secondary: 'text',
  danger: 'onDanger',
  dangerOutline: 'danger',
  plain: 'text',
} as const;

export type ButtonVariant = keyof typeof LABEL_COLORS;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isBusy && <Icon name={icon} color={labelColor} />}
      <Text variant={variant === 'plain' ? 'label' : 'section'} color={labelColor} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: SIZE.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderColor: colors.borderStrong,
  },
  primary: { backgroundColor: colors.action },
  secondary: { backgroundColor: colors.card, borderWidth: SIZE.border },
  danger: { backgroundColor: colors.danger },
  dangerOutline: { backgroundColor: colors.card, borderWidth: SIZE.border },
  plain: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.sm },
}));
