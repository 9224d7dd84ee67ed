import { View } from 'react-native';

import { usePreferences } from '../../bootstrap/PreferencesProvider';
import { buildMonthGrid } from '../../core/calendar';
import { formatCount, joinMetadata } from '../../core/format';
import type { CourtTime, MonthCourtTime } from '../../core/season-court-time';
import { createStylesHook } from '../../theme/theme';
import { COMPACT_FONT_SCALE, SPACING } from '../../theme/tokens';
import { Text } from '../../ui/Text';
import { CHART_METRICS, HEAT_LEVELS } from './chart-metrics';

type HeatMapMonthProps = Pick<MonthCourtTime, 'month' | 'name'> & Pick<CourtTime, 'minutesByDate'>;

export function HeatMapMonth({ month, name, minutesByDate }: HeatMapMonthProps) {
  const styles = useStyles();
  const weeks = buildMonthGrid(month, usePreferences().firstWeekday);
  const playedDays = weeks
    .flat()
    .flatMap((date) => (date && minutesByDate.has(date) ? Number(date.slice(8)) : []));
  const label = joinMetadata([name, formatCount(playedDays.length, 'day'), playedDays.join(', ')]);

  function getCellStyle(date: string | undefined) {
    if (date === undefined) return styles.cell;
    const minutes = minutesByDate.get(date);
    if (minutes === undefined) return [styles.cell, styles.unplayed];
    const opacity = HEAT_LEVELS.find(({ maxMinutes }) => minutes <= maxMinutes)?.opacity;
    return [styles.cell, styles.played, { opacity }];
  }

  return (
    <View accessible role="img" aria-label={label} style={styles.month}>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {name.slice(0, 3)}
      </Text>
      {weeks.map((week, rowIndex) => (
        <View key={rowIndex} style={styles.week}>
          {week.map((date, columnIndex) => (
            <View key={columnIndex} style={getCellStyle(date)} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Four months to a row.
  month: { width: '22%', marginBottom: SPACING.xs, gap: CHART_METRICS.gap },
  week: { flexDirection: 'row', gap: CHART_METRICS.gap },
  cell: { flex: 1, aspectRatio: 1, borderRadius: CHART_METRICS.cellRadius },
  unplayed: { backgroundColor: colors.border },
  played: { backgroundColor: colors.success },
}));
