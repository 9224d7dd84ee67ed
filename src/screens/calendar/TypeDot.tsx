import { StyleSheet, View } from 'react-native';

import type { RecordType } from '../../core/records';
import { useTheme } from '../../theme/theme';
import { RADIUS, SIZE } from '../../theme/tokens';

const ROUND_SIZE = SIZE.dot + 1;

/** Each type has its own shape as well as its own colour. */
export function TypeDot({ type }: { type: RecordType }) {
  const color = useTheme().colors[type];
  const fill = type === 'makeup' ? { borderColor: color } : { backgroundColor: color };
  return <View style={[styles[type], fill]} />;
}

const styles = StyleSheet.create({
  lesson: { width: ROUND_SIZE, height: ROUND_SIZE, borderRadius: RADIUS.pill },
  makeup: {
    width: ROUND_SIZE,
    height: ROUND_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: SIZE.borderThick,
  },
  game: { width: SIZE.dot, height: SIZE.dot, borderRadius: SIZE.border },
  tournament: { width: SIZE.dot, height: SIZE.dot, transform: [{ rotate: '45deg' }] },
});
