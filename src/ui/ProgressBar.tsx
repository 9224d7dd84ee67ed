import { View } from 'react-native';

import { createStylesHook, useTheme } from '../theme/theme';
import { RADIUS, SIZE, type ColorName } from '../theme/tokens';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'success' }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { backgroundColor: colors.border, borderRadius: RADIUS.pill },
  bar: { height: SIZE.dot, borderRadius: RADIUS.pill },
}));
