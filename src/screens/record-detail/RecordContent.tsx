import { router } from 'expo-router';

import { hasCue, hasShortCue } from '../../core/cues';
import { findCycle } from '../../core/cycles';
import { listMatches, listRecordFacts, listRecordNotes } from '../../core/record-details';
import { getRecordType, isLesson, type JournalRecord, type Lesson } from '../../core/records';
import { useJournal } from '../../journal/use-journal';
import { Card, DividedCard } from '../../ui/Card';
import { Grid } from '../../ui/Grid';
import { Column, Row } from '../../ui/Layout';
import { SettingsRow } from '../../ui/SettingsRow';
import { Text } from '../../ui/Text';
import { StoredDrawing } from '../drawing/StoredDrawing';
import { PinChip } from '../home/PinChip';
import { MatchList } from './MatchList';

// The header can truncate a longer name on a small phone.
const MAX_HEADER_NAME_LENGTH = 24;

interface LabelledTextProps {
  label: string;
  value: string;
  variant: 'label' | 'note';
}

function LabelledText({ label, value, variant }: LabelledTextProps) {
  return (
    <Column gap="xxs">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text selectable variant={variant}>
        {value}
      </Text>
    </Column>
  );
}

function CycleLink({ lesson }: { lesson: Lesson }) {
  const cycle = findCycle(useJournal(), lesson.cycleId);
  if (!cycle) return null;
  const subtitle =
    lesson.kind === 'makeup'
      ? 'Uses no session'
      : `Session ${lesson.sessionNumber} of ${cycle.totalSessions}`;
  return (
    <SettingsRow
      icon="layers"
      color="lesson"
      label={cycle.title}
      subtitle={subtitle}
      onPress={() => router.navigate(`/cycle/${cycle.id}`)}
    />
  );
}

export function RecordContent({ record }: { record: JournalRecord }) {
  const notes = listRecordNotes(record);
  const matches = listMatches(record);
  return (
    <Column>
      {hasCue(record) && (
        <Card gap="xs">
          <Text variant="caption" color={getRecordType(record)}>
            Remember next time
          </Text>
          <Text selectable variant={hasShortCue(record) ? 'cue' : 'note'}>
            {record.rememberNext}
          </Text>
          <Row>
            <PinChip record={record} />
          </Row>
        </Card>
      )}
      <Card>
        {record.kind === 'tournament' && record.name.length > MAX_HEADER_NAME_LENGTH && (
          <LabelledText variant="label" label="Tournament name" value={record.name} />
        )}
        <Grid>
          {listRecordFacts(record).map((fact) => (
            <LabelledText key={fact.label} variant="label" {...fact} />
          ))}
        </Grid>
      </Card>
      {isLesson(record) && <CycleLink lesson={record} />}
      {notes.length > 0 && (
        <DividedCard>
          {notes.map((note) => (
            <LabelledText key={note.label} variant="note" {...note} />
          ))}
        </DividedCard>
      )}
      {matches.length > 0 && <MatchList matches={matches} />}
      {record.drawingId !== undefined && <StoredDrawing drawingId={record.drawingId} />}
    </Column>
  );
}
