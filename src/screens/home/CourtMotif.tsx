import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/theme';
import { getTint, SIZE, type ColorName } from '../../theme/tokens';

const LINE_WIDTH = SIZE.borderThick;

/** A faint, tilted half court in the corner of a card. */
export function CourtMotif({ color }: { color: ColorName }) {
  const accent = useTheme().colors[color];
  const lineColor = { borderColor: accent };
  return (
    <View
      aria-hidden
      style={[styles.doublesCourt, lineColor, { backgroundColor: getTint(accent) }]}
    >
      <View style={[styles.singlesCourt, lineColor]}>
        <View style={[styles.serviceBoxes, lineColor]}>
          <View style={[styles.leftServiceBox, lineColor]} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  doublesCourt: {
    position: 'absolute',
    top: '42%',
    right: '-6%',
    height: '90%',
    aspectRatio: 0.92,
    alignItems: 'center',
    borderWidth: LINE_WIDTH,
    opacity: 0.22,
    transform: [{ rotate: '-18deg' }],
  },
  singlesCourt: {
    flex: 1,
    width: '75%',
    justifyContent: 'flex-end',
    borderLeftWidth: LINE_WIDTH,
    borderRightWidth: LINE_WIDTH,
  },
  serviceBoxes: { height: '54%', borderTopWidth: LINE_WIDTH },
  leftServiceBox: { flex: 1, width: '50%', borderRightWidth: LINE_WIDTH },
});
