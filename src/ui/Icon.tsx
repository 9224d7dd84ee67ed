import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../theme/theme';
import { ICON_SIZE, type ColorName } from '../theme/tokens';

type StripOutlineSuffix<Name> = Name extends `${infer Base}-outline` ? Base : never;

/** An Ionicons name without its `-outline` suffix. */
export type IconName = StripOutlineSuffix<keyof typeof Ionicons.glyphMap>;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({ name, size = 'md', color = 'text', isFilled = false }: IconProps) {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={isFilled ? name : `${name}-outline`}
      size={ICON_SIZE[size]}
      color={colors[color]}
    />
  );
}
