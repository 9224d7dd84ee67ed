import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { planSetPinned } from '../../core/cues';
import { getRecordType, type JournalRecord } from '../../core/records';
import { useCommit } from '../../journal/use-commit';
import { SPACING } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function FocusStrip({ records }: { records: JournalRecord[] }) {
  const commitChange = useCommit();
  return (
    <Section title="Focus">
      <Card gap="none" style={styles.strip}>
        {records.map((record, index) => (
          <Row key={record.id} gap="none">
            <Touchable onPress={() => router.navigate(`/record/${record.id}`)} style={styles.cue}>
              <Icon name="bookmark" size="sm" color={getRecordType(record)} isFilled />
              <Text variant="label" numberOfLines={2}>
                {record.rememberNext.trim()}
              </Text>
            </Touchable>
            <IconButton
              variant="plain"
              icon="close"
              label={`Unpin cue ${index + 1}`}
              onPress={() =>
                commitChange((journal, now) => planSetPinned(journal, record.id, false, now))
              }
            />
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { padding: SPACING.xxs, paddingLeft: SPACING.md },
  cue: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xxs,
  },
});
