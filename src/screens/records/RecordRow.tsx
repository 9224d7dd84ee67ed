import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate, formatDuration, joinMetadata } from '../../core/format';
import { getRecordPreview } from '../../core/record-details';
import { getRecordTitle } from '../../core/record-labels';
import { getRecordType, isLesson, type JournalRecord } from '../../core/records';
import { SPACING } from '../../theme/tokens';
import { TouchableCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { TYPE_ICONS, TypeBadge } from './TypeBadge';

function formatMetadata(record: JournalRecord): string {
  const duration = record.durationMin > 0 && formatDuration(record.durationMin);
  const isMissed = isLesson(record) && record.missed;
  return joinMetadata([formatDate(record.date), record.startTime, isMissed ? 'Missed' : duration]);
}

export const RecordRow = memo(function RecordRow({ record }: { record: JournalRecord }) {
  const type = getRecordType(record);
  const preview = getRecordPreview(record);
  return (
    <TouchableCard onPress={() => router.navigate(`/record/${record.id}`)} style={styles.row}>
      <Row>
        <IconTile icon={TYPE_ICONS[type]} color={type} shape="square" />
        <Column fill gap="none">
          <Row gap="xs" justify="space-between">
            <Text variant="label" numberOfLines={1}>
              {getRecordTitle(record)}
            </Text>
            <TypeBadge type={type} />
          </Row>
          <Text variant="metadata" color="muted">
            {formatMetadata(record)}
          </Text>
          {preview !== '' && (
            <Text numberOfLines={1} style={styles.preview}>
              {preview}
            </Text>
          )}
        </Column>
      </Row>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  row: { padding: SPACING.sm },
  preview: { marginTop: SPACING.xxs },
});
