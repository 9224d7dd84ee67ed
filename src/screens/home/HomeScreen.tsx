import { useMemo } from 'react';

import { useSession } from '../../auth/session';
import { selectCards, selectPinnedRecords } from '../../core/cues';
import type { LocalDate } from '../../core/dates';
import { formatLongDate } from '../../core/format';
import { useCurrentHour, useToday } from '../../device/use-today';
import { useJournal, useJournalState } from '../../journal/use-journal';
import { Grid } from '../../ui/Grid';
import { IconTile } from '../../ui/IconTile';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { AddRecordButton } from '../add-record/AddRecordButton';
import { useTypeChooser } from '../add-record/use-type-chooser';
import { BackupNotice } from '../backup/BackupNotice';
import { JournalLoadingState } from '../fallback/LoadingScreen';
import { DeckCard } from './CueCard';
import { CueDeck } from './CueDeck';
import { FocusStrip } from './FocusStrip';
import { RecentRecords } from './RecentRecords';
import { CycleTile, StatsTile } from './SummaryTiles';

function getGreeting(hour: number): string {
  if (hour < 4 || hour >= 18) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

function EmptyCard({ onPress }: { onPress(): void }) {
  const { user } = useSession();
  return (
    <DeckCard color="success" onPress={onPress}>
      <IconTile icon="tennisball" color="success" shape="largeDisc" />
      <Text variant="cue">No notes yet — add your first record.</Text>
      <Text color="muted">
        {user
          ? 'What you want to remember next time shows up here.'
          : 'Sign in, and what you want to remember shows up here.'}
      </Text>
    </DeckCard>
  );
}

/** Everything below the deck, which needs the whole journal. */
function JournalOverview({ today }: { today: LocalDate }) {
  const journal = useJournal();
  const pinnedRecords = useMemo(() => selectPinnedRecords(journal), [journal]);
  return (
    <>
      <Grid>
        <StatsTile today={today} />
        <CycleTile />
      </Grid>
      {pinnedRecords.length > 0 && <FocusStrip records={pinnedRecords} />}
      {journal.records.length > 0 && <BackupNotice />}
      <RecentRecords />
    </>
  );
}

export function HomeScreen() {
  const { status, journal } = useJournalState();
  const today = useToday();
  const greeting = getGreeting(useCurrentHour());
  const chooser = useTypeChooser(today);
  const cards = useMemo(() => selectCards(journal), [journal]);
  // The deck returns to its first card whenever a card is added, removed or moved.
  const deckKey = cards.map((card) => card.id).join();

  return (
    <Screen
      title={greeting}
      subtitle={formatLongDate(today)}
      overlay={<AddRecordButton chooser={chooser} />}
    >
      {journal.records.length === 0 && <BackupNotice />}
      <Section title="Before you play">
        {cards.length > 0 ? (
          <CueDeck key={deckKey} cards={cards} />
        ) : (
          <EmptyCard onPress={chooser.open} />
        )}
      </Section>
      {status === 'loading' ? <JournalLoadingState /> : <JournalOverview today={today} />}
    </Screen>
  );
}
