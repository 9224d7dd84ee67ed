import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '../../core/format';
import { selectHistory } from '../../core/season-history';
import { NAME_ROLES, type NameRole } from '../../core/season-names';
import { countOutcomes } from '../../core/season-outcomes';
import { useJournal } from '../../journal/use-journal';
import { goBack } from '../../navigation/go-back';
import { SPACING } from '../../theme/tokens';
import { CardList } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { ScreenFrame } from '../../ui/Screen';
import { NotFoundScreen } from '../fallback/NotFoundScreen';
import { HistoryCard } from './HistoryCard';
import { OutcomeCard } from './OutcomeCard';

const PREPOSITIONS: Record<NameRole, string> = {
  opponent: 'Against',
  partner: 'With',
  place: 'At',
};

function History({ nameRole, name }: { nameRole: NameRole; name: string }) {
  const journal = useJournal();
  const entries = useMemo(() => selectHistory(journal, nameRole, name), [journal, nameRole, name]);
  const counts = countOutcomes(entries.flatMap(({ matches }) => matches));
  return (
    <ScreenFrame>
      <Header
        title={`${PREPOSITIONS[nameRole]} ${name}`}
        subtitle={`${formatCount(entries.length, 'record')} · All years`}
        onBack={goBack}
      />
      {entries.length === 0 ? (
        <EmptyState
          icon="tennisball"
          title="No records with this name"
          message="They were edited or deleted. Go back to choose another."
        />
      ) : (
        <CardList
          data={entries}
          keyExtractor={({ record }) => record.id}
          renderItem={({ item }) => <HistoryCard {...item} />}
          ListHeaderComponent={<OutcomeCard counts={counts} />}
          ListHeaderComponentStyle={styles.summary}
        />
      )}
    </ScreenFrame>
  );
}

export function HistoryScreen() {
  const { role, name } = useLocalSearchParams();
  const nameRole = NAME_ROLES.find((knownRole) => knownRole === role);
  if (!nameRole || typeof name !== 'string') return <NotFoundScreen />;
  return <History nameRole={nameRole} name={name} />;
}

const styles = StyleSheet.create({ summary: { paddingBottom: SPACING.lg } });
