import { View } from 'react-native';

import { joinMetadata } from '../../core/format';
import { RECORD_TYPES } from '../../core/records';
import { formatHours, formatHoursByType, type MonthCourtTime } from '../../core/season-court-time';
import { createStylesHook, useTheme } from '../../theme/theme';
import { SIZE } from '../../theme/tokens';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { CHART_METRICS } from './chart-metrics';

// A column is two digits wide.
const MAX_LABELLED_MINUTES = 99 * 60;

// Twelve columns leave no room for scaled text. HoursList shows the same figures at any size.
function MonthBar({ name, minutes, maxMinutes }: MonthCourtTime & { maxMinutes: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const label = joinMetadata([name, formatHours(minutes.total), formatHoursByType(minutes)]);
  const height = (minutes.total / maxMinutes) * CHART_METRICS.maxBarHeight;
  return (
    <Column accessible role="img" aria-label={label} fill gap="xxs" align="center">
      {minutes.total > 0 && maxMinutes <= MAX_LABELLED_MINUTES && (
        <Text variant="caption" allowFontScaling={false} numberOfLines={1}>
          {minutes.total < 60 ? '<1' : Math.round(minutes.total / 60)}
        </Text>
      )}
      <View style={[styles.bar, minutes.total === 0 && styles.emptyBar, { height }]}>
        {RECORD_TYPES.filter((type) => minutes[type] > 0).map((type) => (
          <View key={type} style={{ flex: minutes[type], backgroundColor: colors[type] }} />
        ))}
      </View>
      <Text variant="metadata" color="muted" allowFontScaling={false}>
        {name[0]}
      </Text>
    </Column>
  );
}

export function HoursChart({ months }: { months: MonthCourtTime[] }) {
  const maxMinutes = Math.max(1, ...months.map(({ minutes }) => minutes.total));
  return (
    <Row gap="none" align="flex-end">
      {months.map((month) => (
        <MonthBar key={month.name} {...month} maxMinutes={maxMinutes} />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    width: '72%',
    minHeight: SIZE.borderThick,
    flexDirection: 'column-reverse',
    gap: SIZE.border,
    borderRadius: CHART_METRICS.barRadius,
    overflow: 'hidden',
  },
  emptyBar: { backgroundColor: colors.border },
}));
