import { toLocalDate } from '../../core/dates';
import { formatCount, formatDate, joinMetadata } from '../../core/format';
import type { Tournament } from '../../core/records';
import type { CompletedCycle, Season } from '../../core/season';
import { ExpandableList } from '../../ui/ExpandableList';
import { Section } from '../../ui/Section';
import { SeasonRow } from './SeasonRow';

function renderTournament({ id, name, finalResult, date, teamCount }: Tournament) {
  const teams = teamCount !== undefined && formatCount(teamCount, 'team');
  return (
    <SeasonRow
      key={id}
      icon="trophy"
      color="tournament"
      title={joinMetadata([finalResult.trim(), name])}
      metadata={joinMetadata([formatDate(date), teams])}
      href={`/record/${id}`}
    />
  );
}

function renderCycle({ id, title, totalSessions, completedAt }: CompletedCycle) {
  const sessions = formatCount(totalSessions, 'session');
  return (
    <SeasonRow
      key={id}
      icon="checkmark-done"
      color="lesson"
      title={title}
      metadata={joinMetadata([formatDate(toLocalDate(completedAt)), sessions])}
      href={`/cycle/${id}`}
    />
  );
}

export function TournamentsSection({ tournaments }: Pick<Season, 'tournaments'>) {
  if (tournaments.length === 0) return null;
  return (
    <Section title={formatCount(tournaments.length, 'tournament')}>
      <ExpandableList items={tournaments} renderItem={renderTournament} />
    </Section>
  );
}

export function CyclesSection({ completedCycles }: Pick<Season, 'completedCycles'>) {
  if (completedCycles.length === 0) return null;
  return (
    <Section title={`${formatCount(completedCycles.length, 'cycle')} completed`}>
      <ExpandableList items={completedCycles} renderItem={renderCycle} />
    </Section>
  );
}
