import { StyleSheet, View } from 'react-native';

import type { Tool } from '../../drawing/tool-settings';
import { useTheme } from '../../theme/theme';
import { ICON_SIZE, type ColorName } from '../../theme/tokens';
import { Icon, type IconName } from '../../ui/Icon';

const ICON_NAMES: Record<Exclude<Tool, 'eraser'>, IconName> = {
  pen: 'pencil',
  shot: 'arrow-up',
  run: 'footsteps',
  ourSide: 'radio-button-on',
  theirSide: 'close-circle',
  ball: 'tennisball',
};

export function ToolIcon({ tool, color }: { tool: Tool; color: ColorName }) {
  const { colors } = useTheme();
  if (tool !== 'eraser') return <Icon name={ICON_NAMES[tool]} size="lg" color={color} />;
  // Ionicons has no eraser.
  return (
    <View style={[styles.eraser, { borderColor: colors[color] }]}>
      <View style={[styles.eraserSleeve, { backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  eraser: {
    width: ICON_SIZE.lg / 2,
    height: ICON_SIZE.md,
    borderRadius: ICON_SIZE.lg / 8,
    borderWidth: ICON_SIZE.lg / 16,
    transform: [{ rotate: '45deg' }],
  },
  eraserSleeve: { height: '60%' },
});
