import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { findCurrentCycle } from '../../core/cycles';
import type { LocalDate } from '../../core/dates';
import { computeWeeklyStats } from '../../core/weekly-stats';
import { useJournal } from '../../journal/use-journal';
import { SPACING } from '../../theme/tokens';
import { TouchableCard } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { CycleSummary } from '../cycles/CycleSummary';

interface TileProps {
  title: string;
  linkLabel: string;
  href: Href;
  children: ReactNode;
}

function Tile({ title, linkLabel, href, children }: TileProps) {
  return (
    <TouchableCard onPress={() => router.navigate(href)} style={styles.tile}>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {title}
      </Text>
      <Column gap="xxs" style={styles.body}>
        {children}
      </Column>
      <Row gap="xxs">
        <Text variant="caption">{linkLabel}</Text>
        <Icon name="arrow-forward" size="sm" />
      </Row>
    </TouchableCard>
  );
}

export function StatsTile({ today }: { today: LocalDate }) {
  const { gameCount, gamesPerWeek, minutesPerWeek } = computeWeeklyStats(useJournal(), today);
  return (
    <Tile title="Last 4 weeks" linkLabel="View season" href="/season">
      {gameCount === 0 ? (
        <Figure value={0} unit="games" />
      ) : (
        <>
          <Figure value={gamesPerWeek.toFixed(1)} unit="games/week" />
          <Figure value={minutesPerWeek} unit="min/week" />
        </>
      )}
    </Tile>
  );
}

export function CycleTile() {
  const cycle = findCurrentCycle(useJournal());
  if (cycle?.status === 'active') {
    return (
      <Tile title={cycle.title} linkLabel="View cycle" href={`/cycle/${cycle.id}`}>
        <CycleSummary cycle={cycle} />
      </Tile>
    );
  }
  return (
    <Tile title={cycle?.title ?? 'Lesson cycle'} linkLabel="Start a new cycle" href="/cycle/new">
      {cycle ? <CycleSummary cycle={cycle} /> : <Text>Count the sessions left in your pack.</Text>}
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: SPACING.sm },
  body: { flexGrow: 1 },
});
