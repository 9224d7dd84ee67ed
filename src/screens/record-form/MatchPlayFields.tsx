import { useMemo } from 'react';

import { listRecentNames } from '../../core/recent-names';
import { getContentLabel } from '../../core/record-details';
import { useJournal } from '../../journal/use-journal';
import { Grid } from '../../ui/Grid';
import { TextField } from '../../ui/TextField';
import { MatchesField } from './MatchesField';
import { NameField } from './NameField';
import { CueField, RecordTextField, type RecordForm } from './RecordTextField';

export function MatchPlayFields({ form, type }: { form: RecordForm; type: 'game' | 'tournament' }) {
  const journal = useJournal();
  const recentNames = useMemo(() => listRecentNames(journal), [journal]);
  const isTournament = type === 'tournament';
  return (
    <>
      <NameField label="Place" recentNames={recentNames.places} {...form.bindText('place')} />
      {isTournament && (
        <>
          <RecordTextField form={form} name="organizer" label="Organizer" autoCapitalize="words" />
          <Grid>
            <TextField label="Teams" inputMode="numeric" {...form.bindText('teamCount')} />
            <RecordTextField form={form} name="finalResult" label="Final result" />
          </Grid>
        </>
      )}
      <RecordTextField
        form={form}
        name="content"
        label={getContentLabel(type)}
        placeholder="What worked, and what cost you points"
        multiline
      />
      <CueField form={form} />
      <MatchesField form={form} hasRounds={isTournament} recentNames={recentNames} />
    </>
  );
}
