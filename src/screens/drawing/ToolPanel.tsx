import { View } from 'react-native';

import { INK_COLORS } from '../../drawing/palette';
import { selectInk, selectWidth, type ToolSettings } from '../../drawing/tool-settings';
import { createStylesHook, useTheme } from '../../theme/theme';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { Row } from '../../ui/Layout';
import { SwatchPicker } from './SwatchPicker';
import { INK_OPTIONS, TOOL_OPTIONS, WIDTH_OPTIONS } from './tool-labels';
import { ToolPicker } from './ToolPicker';

const WIDTH_DIAMETERS = { thin: SPACING.xxs, medium: SPACING.xs, thick: SPACING.md };

interface ToolPanelProps {
  settings: ToolSettings;
  onChange(settings: ToolSettings): void;
}

export function ToolPanel({ settings, onChange }: ToolPanelProps) {
  const styles = useStyles();
  const { colors } = useTheme();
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
          getSwatchStyle={(width) => ({
            width: WIDTH_DIAMETERS[width],
            backgroundColor: colors.text,
          })}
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
  inkSwatch: { width: SPACING.xl, borderWidth: SIZE.border, borderColor: colors.muted },
}));
