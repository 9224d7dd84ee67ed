import { StyleSheet } from 'react-native';

import { LONG_TYPE_LABELS } from '../../core/record-labels';
import { RECORD_TYPES, type RecordType } from '../../core/records';
import { TouchableCard } from '../../ui/Card';
import { Grid } from '../../ui/Grid';
import { IconTile } from '../../ui/IconTile';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { TYPE_ICONS } from '../records/TypeBadge';

const DESCRIPTIONS: Record<RecordType, string> = {
  lesson: 'Uses one session',
  makeup: 'Uses no session',
  game: 'Club or friendly play',
  tournament: 'Rounds and result',
};

export function TypeChooser({ onChoose }: { onChoose(type: RecordType): void }) {
  return (
    <Grid>
      {RECORD_TYPES.map((type) => (
        <TouchableCard
          key={type}
          aria-label={LONG_TYPE_LABELS[type]}
          accessibilityHint={DESCRIPTIONS[type]}
          onPress={() => onChoose(type)}
          style={styles.option}
        >
          <IconTile icon={TYPE_ICONS[type]} color={type} shape="square" />
          <Column gap="none">
            <Text variant="section">{LONG_TYPE_LABELS[type]}</Text>
            <Text variant="metadata" color="muted">
              {DESCRIPTIONS[type]}
            </Text>
          </Column>
        </TouchableCard>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({ option: { flexGrow: 1 } });
