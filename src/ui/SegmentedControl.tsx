import { createStylesHook } from '../theme/theme';
import { COMPACT_FONT_SCALE, RADIUS, SIZE, SPACING } from '../theme/tokens';
import type { ChoiceProps } from './ChipGroup';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="none" align="stretch" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onAction' : 'text'}
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    backgroundColor: colors.recessed,
    borderRadius: RADIUS.pill,
    borderWidth: SIZE.border,
    borderColor: colors.border,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: colors.action },
}));
