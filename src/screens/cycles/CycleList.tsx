import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { findActiveCycle } from '../../core/cycles';
import { formatDate } from '../../core/format';
import type { LessonCycle } from '../../core/journal';
import { useJournal } from '../../journal/use-journal';
import { SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card, TouchableCard } from '../../ui/Card';
import { CardList } from '../../ui/CardList';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { CycleSummary } from './CycleSummary';

function CycleCard({ cycle }: { cycle: LessonCycle }) {
  return (
    <TouchableCard onPress={() => router.navigate(`/cycle/${cycle.id}`)}>
      <Row>
        <Column fill gap="none">
          <Text variant="section">{cycle.title}</Text>
          <Text variant="metadata" color="muted">
            Started {formatDate(cycle.startDate)}
          </Text>
        </Column>
        <Icon name="chevron-forward" color="muted" />
      </Row>
      <CycleSummary cycle={cycle} />
    </TouchableCard>
  );
}

export function CycleList() {
  const { cycles } = useJournal();
  const activeCycle = findActiveCycle({ cycles });
  const completedCycles = useMemo(
    () => cycles.filter((cycle) => cycle.status === 'completed').reverse(),
    [cycles],
  );
  return (
    <CardList
      data={completedCycles}
      keyExtractor={(cycle) => cycle.id}
      renderItem={({ item }) => <CycleCard cycle={item} />}
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          <Section title="Active cycle">
            {activeCycle ? (
              <CycleCard cycle={activeCycle} />
            ) : (
              <Card>
                <Text color="muted">
                  A cycle counts the lessons in your pack. None is running now.
                </Text>
                <Button label="Start a new cycle" onPress={() => router.navigate('/cycle/new')} />
              </Card>
            )}
          </Section>
          <Text role="heading" variant="section">
            Completed cycles
          </Text>
        </Column>
      }
      ListEmptyComponent={<Text color="muted">A cycle moves here after its last session.</Text>}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: SPACING.xs } });
