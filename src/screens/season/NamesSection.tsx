import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../core/format';
import type { Season } from '../../core/season';
import { NAME_ROLES, type NameRole, type NameSummary } from '../../core/season-names';
import { countOutcomes, formatOutcomes } from '../../core/season-outcomes';
import { ExpandableList } from '../../ui/ExpandableList';
import type { IconName } from '../../ui/Icon';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { OutcomeBar } from './OutcomeBar';
import { SeasonRow } from './SeasonRow';

const ROLE_TABS: Record<NameRole, { label: string; icon: IconName }> = {
  opponent: { label: 'Opponents', icon: 'person' },
  partner: { label: 'Partners', icon: 'people' },
  place: { label: 'Places', icon: 'location' },
};

function NameRow({ nameRole, name, records, matches }: NameSummary & { nameRole: NameRole }) {
  const counts = countOutcomes(matches);
  return (
    <SeasonRow
      icon={ROLE_TABS[nameRole].icon}
      color="game"
      title={name}
      metadata={formatOutcomes(counts) || formatCount(records.size, 'record')}
      href={{ pathname: '/season/history', params: { role: nameRole, name } }}
    >
      <View style={styles.outcomeBar}>
        <OutcomeBar counts={counts} />
      </View>
    </SeasonRow>
  );
}

export function NamesSection({ names }: Pick<Season, 'names'>) {
  const roles = NAME_ROLES.filter((listedRole) => names[listedRole].length > 0);
  const [selectedRole, setSelectedRole] = useState<NameRole>();
  const role = roles.find((listedRole) => listedRole === selectedRole) ?? roles[0];
  if (!role) return null;
  const hasChoice = roles.length > 1;
  return (
    <Section title={hasChoice ? 'People and places' : ROLE_TABS[role].label}>
      {hasChoice && (
        <SegmentedControl
          label="Results by"
          options={roles.map((value) => ({ value, label: ROLE_TABS[value].label }))}
          value={role}
          onChange={setSelectedRole}
        />
      )}
      <ExpandableList
        items={names[role]}
        renderItem={(summary) => <NameRow key={summary.name} nameRole={role} {...summary} />}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ outcomeBar: { width: '16%' } });
