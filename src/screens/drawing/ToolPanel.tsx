import { View } from 'react-native';

import { INK_COLORS, STROKE_WIDTHS } from '../../drawing/palette';
import { selectInk, selectWidth, type ToolSettings } from '../../drawing/tool-settings';
import { createStylesHook } from '../../theme/theme';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { Row } from '../../ui/Layout';
import { SwatchPicker } from './SwatchPicker';
import { INK_OPTIONS, TOOL_OPTIONS, WIDTH_OPTIONS } from './tool-labels';
import { ToolPicker } from './ToolPicker';

/** Width swatches are as thick as their strokes would be on a canvas of this width. */
const PREVIEW_CANVAS_WIDTH = 360;

interface ToolPanelProps {
  settings: ToolSettings;
  onChange(settings: ToolSettings): void;
}

export function ToolPanel({ settings, onChange }: ToolPanelProps) {
  const styles = useStyles();
  const options = settings.options[settings.tool];
  return (
    <View style={styles.panel}>
      <ToolPicker tool={settings.tool} onChange={(tool) => onChange({ ...settings, tool })} />
      <Row gap="none" style={styles.swatches}>
        <SwatchPicker
          label="Colour"
          options={INK_OPTIONS}
          value={settings.tool === 'eraser' ? undefined : options.ink}
          onChange={(ink) => onChange(selectInk(settings, ink))}
          getSwatchStyle={(ink) => [styles.inkSwatch, { backgroundColor: INK_COLORS[ink] }]}
        />
        <SwatchPicker
          label="Width"
          options={WIDTH_OPTIONS}
          value={options.width}
          onChange={(width) => onChange(selectWidth(settings, width))}
          getSwatchStyle={(width) => [
            styles.widthSwatch,
            { height: STROKE_WIDTHS[width] * PREVIEW_CANVAS_WIDTH },
          ]}
        />
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    width: '100%',
    // On a narrow screen the panel extends into the gutters to keep its targets full size.
    minWidth: TOOL_OPTIONS.length * SIZE.touchTarget + 2 * SIZE.border,
    alignSelf: 'center',
    backgroundColor: colors.card,
    borderRadius: RADIUS.container,
    borderWidth: SIZE.border,
    borderColor: colors.border,
  },
  swatches: { borderTopWidth: SIZE.border, borderColor: colors.border },
  // The outline keeps the navy ink visible on the dark panel.
  inkSwatch: {
    width: SPACING.xl,
    height: SPACING.xl,
    borderWidth: SIZE.border,
    borderColor: colors.muted,
  },
  widthSwatch: {
    width: SPACING.lg,
    backgroundColor: colors.text,
    transform: [{ rotate: '-45deg' }],
  },
}));
