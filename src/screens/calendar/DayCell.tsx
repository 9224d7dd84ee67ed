import { View } from 'react-native';

import type { LocalDate } from '../../core/dates';
import { formatLongDate } from '../../core/format';
import { TYPE_LABELS } from '../../core/record-labels';
import type { RecordType } from '../../core/records';
import { createStylesHook } from '../../theme/theme';
import { COMPACT_FONT_SCALE, RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { TypeDot } from './TypeDot';

interface DayCellProps {
  date: LocalDate;
  types: RecordType[];
  isToday: boolean;
  isSelected: boolean;
  onSelect(date: LocalDate): void;
}

export function DayCell({ date, types, isToday, isSelected, onSelect }: DayCellProps) {
  const styles = useStyles();
  const label = [
    formatLongDate(date),
    isToday && 'today',
    ...types.map((type) => TYPE_LABELS[type]),
    isSelected && 'selected',
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable aria-label={label} onPress={() => onSelect(date)} style={styles.cell}>
      <View style={[styles.disc, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant="label"
          color={isSelected ? 'onAction' : 'text'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      <View style={styles.dots}>
        {types.map((type) => (
          <TypeDot key={type} type={type} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: { flex: 1, alignItems: 'center' },
  disc: {
    width: SIZE.tabIndicator,
    height: SIZE.tabIndicator,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderRadius: RADIUS.pill,
  },
  today: { borderWidth: SIZE.border, borderColor: colors.action },
  selected: { backgroundColor: colors.action },
  dots: { flexDirection: 'row', alignItems: 'center', gap: SIZE.borderThick, height: SPACING.sm },
}));
