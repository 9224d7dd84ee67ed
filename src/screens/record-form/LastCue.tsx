import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { findLastCueRecord } from '../../core/cues';
import { formatDate, joinMetadata } from '../../core/format';
import type { RecordType } from '../../core/records';
import { useJournal } from '../../journal/use-journal';
import { useTheme } from '../../theme/theme';
import { getTint, RADIUS, SPACING } from '../../theme/tokens';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';

export function LastCue({ type }: { type: RecordType }) {
  const journal = useJournal();
  const { colors } = useTheme();
  // Read once, so that saving does not swap in the new cue while the form closes.
  const [record] = useState(() => findLastCueRecord(journal, type));
  if (!record) return null;
  return (
    <Column gap="xxs" style={[styles.panel, { backgroundColor: getTint(colors[type]) }]}>
      <Text variant="caption" color={type}>
        {joinMetadata(['Last time', formatDate(record.date)])}
      </Text>
      <Text numberOfLines={3}>{record.rememberNext.trim()}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ panel: { padding: SPACING.sm, borderRadius: RADIUS.input } });
