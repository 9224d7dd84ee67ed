import { TYPOGRAPHY, type ColorName } from '../theme/tokens';
import { Text } from './Text';

interface FigureProps {
  value: number | string;
  prefix?: string;
  unit?: string;
  variant?: 'title' | 'display';
  /** The colour of `prefix` and `unit`. */
  labelColor?: ColorName;
}

/** A large value within a line of body text. */
export function Figure({ value, prefix, unit, variant = 'title', labelColor }: FigureProps) {
  // The body text's own line height could clip the larger value on a phone.
  const { lineHeight } = TYPOGRAPHY[variant];
  return (
    <Text color={labelColor} style={{ lineHeight }}>
      {prefix && `${prefix} `}
      <Text variant={variant}>{value}</Text>
      {unit && ` ${unit}`}
    </Text>
  );
}
