import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { planDeleteCycle } from '../../core/cycle-changes';
import { findCycle, selectCycleLessons } from '../../core/cycles';
import { formatDate } from '../../core/format';
import type { Lesson } from '../../core/records';
import { useConfirmedDelete } from '../../journal/use-confirmed-delete';
import { useJournal } from '../../journal/use-journal';
import { goBack } from '../../navigation/go-back';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { NotFoundScreen } from '../fallback/NotFoundScreen';
import { RecordRow } from '../records/RecordRow';
import { AdjustSessionsSheet, RenameCycleSheet } from './CycleEditSheets';
import { CycleSummary } from './CycleSummary';

interface LessonSectionProps {
  title: string;
  lessons: Lesson[];
  emptyMessage: string;
}

function LessonSection({ title, lessons, emptyMessage }: LessonSectionProps) {
  return (
    <Section title={title}>
      {lessons.length === 0 && <Text color="muted">{emptyMessage}</Text>}
      {lessons.map((lesson) => (
        <RecordRow key={lesson.id} record={lesson} />
      ))}
    </Section>
  );
}

export function CycleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const journal = useJournal();
  const [openSheet, setOpenSheet] = useState<'adjust' | 'rename'>();
  const deleteCycle = useConfirmedDelete(
    { title: 'Delete this cycle?', message: 'It has no lessons, so no notes are lost.' },
    (current) => planDeleteCycle(current, id),
  );

  const cycle = findCycle(journal, id);
  if (!cycle) return <NotFoundScreen subject="cycle" />;
  const { regular, makeups } = selectCycleLessons(journal, id);
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <Screen
        title={cycle.title}
        subtitle={`Started ${formatDate(cycle.startDate)}`}
        onBack={goBack}
        action={
          <IconButton icon="create" label="Rename cycle" onPress={() => setOpenSheet('rename')} />
        }
      >
        <Card>
          <Row>
            {cycle.status === 'active' ? (
              <Badge label="Active cycle" color="success" />
            ) : (
              <Badge label="Completed cycle" color="text" icon="checkmark" />
            )}
          </Row>
          <CycleSummary cycle={cycle} />
          <Button
            variant="secondary"
            icon="options"
            label="Adjust sessions"
            onPress={() => setOpenSheet('adjust')}
          />
        </Card>
        <LessonSection
          title="Lessons"
          lessons={regular}
          emptyMessage="Your next lesson becomes session 1."
        />
        <LessonSection
          title="Makeup lessons"
          lessons={makeups}
          emptyMessage="None so far. A makeup never uses up a session."
        />
        {regular.length + makeups.length === 0 && (
          <Button variant="dangerOutline" icon="trash" label="Delete cycle" onPress={deleteCycle} />
        )}
      </Screen>
      {openSheet === 'adjust' && <AdjustSessionsSheet cycle={cycle} onClose={closeSheet} />}
      {openSheet === 'rename' && <RenameCycleSheet cycle={cycle} onClose={closeSheet} />}
    </>
  );
}
