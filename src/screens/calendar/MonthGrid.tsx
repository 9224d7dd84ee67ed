import { StyleSheet, View } from 'react-native';

import { usePreferences } from '../../bootstrap/PreferencesProvider';
import { buildMonthGrid, listTypesOnDate, listWeekdays } from '../../core/calendar';
import type { LocalDate, LocalMonth } from '../../core/dates';
import { WEEKDAY_NAMES } from '../../core/format';
import { useJournal } from '../../journal/use-journal';
import { COMPACT_FONT_SCALE } from '../../theme/tokens';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { DayCell } from './DayCell';

interface MonthGridProps {
  month: LocalMonth;
  today: LocalDate;
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

export function MonthGrid({ month, today, selectedDate, onSelect }: MonthGridProps) {
  const journal = useJournal();
  const { firstWeekday } = usePreferences();
  return (
    <Column gap="xxs">
      <Row aria-hidden gap="none">
        {listWeekdays(firstWeekday).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="muted"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.cell}
          >
            {WEEKDAY_NAMES[weekday]?.slice(0, 3)}
          </Text>
        ))}
      </Row>
      {buildMonthGrid(month, firstWeekday).map((week, rowIndex) => (
        <Row key={rowIndex} gap="none">
          {week.map((date, columnIndex) =>
            date === undefined ? (
              <View key={columnIndex} style={styles.cell} />
            ) : (
              <DayCell
                key={columnIndex}
                date={date}
                types={listTypesOnDate(journal, date)}
                isToday={date === today}
                isSelected={date === selectedDate}
                onSelect={onSelect}
              />
            ),
          )}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
