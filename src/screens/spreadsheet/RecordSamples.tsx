import { formatNumber, joinMetadata } from '../../core/format';
import { listRecordFacts, listRecordNotes } from '../../core/record-details';
import { getRecordType, type JournalRecord } from '../../core/records';
import { DividedCard } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { TypeBadge } from '../records/TypeBadge';

const SAMPLE_COUNT = 3;

export function RecordSamples({ records }: { records: readonly JournalRecord[] }) {
  if (records.length === 0) return null;
  const countLabel = records.length > SAMPLE_COUNT && (
    <Text variant="metadata" color="muted">
      {`First ${SAMPLE_COUNT} of ${formatNumber(records.length)}`}
    </Text>
  );
  return (
    <Section title="Preview" accessory={countLabel}>
      <DividedCard>
        {records.slice(0, SAMPLE_COUNT).map((record) => (
          <RecordSample key={record.id} record={record} />
        ))}
      </DividedCard>
    </Section>
  );
}

function RecordSample({ record }: { record: JournalRecord }) {
  const type = getRecordType(record);
  const [date, ...otherFacts] = listRecordFacts(record).map((fact) => fact.value);
  const [note] = listRecordNotes(record);
  return (
    <Column accessible gap="xxs">
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="label">{date}</Text>
        <TypeBadge type={type} />
      </Row>
      {otherFacts.length > 0 && (
        <Text variant="metadata" color="muted" numberOfLines={2}>
          {joinMetadata(otherFacts)}
        </Text>
      )}
      {note && <Text numberOfLines={3}>{note.value}</Text>}
      {record.rememberNext !== '' && (
        <Text color="muted" numberOfLines={2}>{`Remember: ${record.rememberNext}`}</Text>
      )}
    </Column>
  );
}
