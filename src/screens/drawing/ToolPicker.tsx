import { View } from 'react-native';

import type { Tool } from '../../drawing/tool-settings';
import { createStylesHook } from '../../theme/theme';
import { COMPACT_FONT_SCALE, RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { RadioOption } from './RadioOption';
import { TOOL_OPTIONS } from './tool-labels';
import { ToolIcon } from './ToolIcon';

export function ToolPicker({ tool, onChange }: { tool: Tool; onChange(tool: Tool): void }) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label="Tool" gap="none" style={styles.row}>
      {TOOL_OPTIONS.map(({ value, label }) => {
        const isSelected = value === tool;
        return (
          <RadioOption
            key={value}
            label={label}
            isSelected={isSelected}
            onSelect={() => onChange(value)}
          >
            <View collapsable={false} style={[styles.indicator, isSelected && styles.selected]}>
              <ToolIcon tool={value} color={isSelected ? 'onAction' : 'text'} />
            </View>
            <Text
              variant="caption"
              color={isSelected ? 'text' : 'muted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {label}
            </Text>
          </RadioOption>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingVertical: SPACING.xs },
  indicator: {
    width: SIZE.tabIndicator,
    height: SIZE.tabIndicator,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: colors.action },
}));
