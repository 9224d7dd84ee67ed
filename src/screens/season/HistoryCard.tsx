import { router } from 'expo-router';
import { View } from 'react-native';

import { hasCue } from '../../core/cues';
import { formatDate, joinMetadata } from '../../core/format';
import { describeMatch } from '../../core/record-details';
import { getRecordTitle, OUTCOME_LABELS } from '../../core/record-labels';
import type { Match } from '../../core/records';
import type { HistoryEntry } from '../../core/season-history';
import { isBlank } from '../../core/text';
import { TouchableCard } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { TypeBadge } from '../records/TypeBadge';
import { SEGMENT_COLORS } from './OutcomeBar';

const MAX_LINE_COUNT = 8;

function MatchLine({ match }: { match: Match }) {
  const { outcome, score } = match;
  return (
    <Text color="muted" numberOfLines={3}>
      {outcome && (
        <Text variant="label" color={SEGMENT_COLORS[outcome]}>
          {OUTCOME_LABELS[outcome]}{' '}
        </Text>
      )}
      {joinMetadata([score.trim(), describeMatch(match)])}
    </Text>
  );
}

/** Unlike `RecordRow`, shows the notes themselves, to be read before a rematch. */
export function HistoryCard({ record, matches }: HistoryEntry) {
  return (
    <TouchableCard onPress={() => router.navigate(`/record/${record.id}`)}>
      <Row align="flex-start">
        <Column fill gap="none">
          <Text variant="section">{formatDate(record.date)}</Text>
          <Text variant="metadata" color="muted" numberOfLines={1}>
            {getRecordTitle(record)}
          </Text>
        </Column>
        <TypeBadge type={record.kind} />
      </Row>
      {matches.map((match, index) => (
        <MatchLine key={index} match={match} />
      ))}
      {!isBlank(record.content) && (
        <Text variant="note" numberOfLines={MAX_LINE_COUNT}>
          {record.content}
        </Text>
      )}
      {hasCue(record) && (
        <View>
          <Text variant="caption" color={record.kind}>
            Remember next time
          </Text>
          <Text variant="note" numberOfLines={MAX_LINE_COUNT}>
            {record.rememberNext}
          </Text>
        </View>
      )}
    </TouchableCard>
  );
}
