import { View } from 'react-native';

import { createStylesHook } from '../../theme/theme';
import { RADIUS, SIZE } from '../../theme/tokens';

const MAX_SEPARATED_COUNT = 24;

/** One segment per session. Decorative: the text beside it gives the same figures. */
export function SessionMeter({ completed, total }: { completed: number; total: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.meter, total <= MAX_SEPARATED_COUNT && styles.separated]}>
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.segment, index < completed && styles.completed]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  meter: { flexDirection: 'row', height: SIZE.dot, borderRadius: RADIUS.pill, overflow: 'hidden' },
  separated: { gap: SIZE.borderThick },
  segment: { flex: 1, backgroundColor: colors.border },
  completed: { backgroundColor: colors.lesson },
}));
