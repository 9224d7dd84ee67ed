import { StyleSheet, View, type ViewProps } from 'react-native';

import { CANVAS_ASPECT_RATIO } from '../../drawing/canvas-geometry';
import { createStylesHook } from '../../theme/theme';
import { RADIUS, SIZE } from '../../theme/tokens';

/** A rounded box with the canvas's aspect ratio. Its outline overlays `children` and takes no space. */
export function SketchFrame({ children, style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.frame, style]}>
      {children}
      <View style={[StyleSheet.absoluteFill, styles.outline]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    aspectRatio: CANVAS_ASPECT_RATIO,
    backgroundColor: colors.recessed,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  outline: {
    borderRadius: RADIUS.card,
    borderWidth: SIZE.border,
    borderColor: colors.border,
    pointerEvents: 'none',
  },
}));
