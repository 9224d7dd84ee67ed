import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { addMonths, getMonth, type LocalDate } from '../../core/dates';
import { formatCount, formatLongDate, formatMonth } from '../../core/format';
import { selectDateRange } from '../../core/journal';
import { TYPE_LABELS } from '../../core/record-labels';
import { RECORD_TYPES } from '../../core/records';
import { useToday } from '../../device/use-today';
import { useJournal } from '../../journal/use-journal';
import { SPACING } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { AddRecordButton } from '../add-record/AddRecordButton';
import { useTypeChooser } from '../add-record/use-type-chooser';
import { RecordRow } from '../records/RecordRow';
import { MonthGrid } from './MonthGrid';
import { TypeDot } from './TypeDot';

function Legend() {
  return (
    <Row aria-hidden wrap justify="center">
      {RECORD_TYPES.map((type) => (
        <Row key={type} gap="xxs">
          <TypeDot type={type} />
          <Text variant="metadata" color="muted">
            {TYPE_LABELS[type]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function CalendarScreen() {
  const journal = useJournal();
  const today = useToday();
  // Undefined follows `today` across midnight.
  const [pickedDate, setPickedDate] = useState<LocalDate>();
  const selectedDate = pickedDate ?? today;
  const month = getMonth(selectedDate);
  const chooser = useTypeChooser(selectedDate);
  const dayRecords = selectDateRange(journal, selectedDate, selectedDate);
  const monthRecordCount = selectDateRange(journal, `${month}-01`, `${month}-31`).length;

  function selectDate(date: LocalDate) {
    setPickedDate(date === today ? undefined : date);
  }

  function changeMonth(monthCount: number) {
    const nextMonth = addMonths(month, monthCount);
    selectDate(nextMonth === getMonth(today) ? today : `${nextMonth}-01`);
  }

  return (
    <Screen
      title="Calendar"
      subtitle={`${formatCount(monthRecordCount, 'record')} this month`}
      action={selectedDate !== today && <Chip label="Today" onPress={() => selectDate(today)} />}
      overlay={<AddRecordButton chooser={chooser} />}
    >
      <Card gap="xs" style={styles.calendar}>
        <Row justify="space-between">
          <IconButton
            variant="plain"
            icon="chevron-back"
            label="Previous month"
            onPress={() => changeMonth(-1)}
          />
          <Text role="heading" variant="section" align="center" aria-live="polite">
            {formatMonth(month)}
          </Text>
          <IconButton
            variant="plain"
            icon="chevron-forward"
            label="Next month"
            onPress={() => changeMonth(1)}
          />
        </Row>
        <MonthGrid month={month} today={today} selectedDate={selectedDate} onSelect={selectDate} />
        <Legend />
      </Card>
      <Section title={formatLongDate(selectedDate)}>
        {dayRecords.length === 0 && (
          <Text color="muted">Nothing on this day. Tap + to add a record.</Text>
        )}
        {dayRecords.map((record) => (
          <RecordRow key={record.id} record={record} />
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ calendar: { padding: SPACING.xxs, paddingBottom: SPACING.sm } });
