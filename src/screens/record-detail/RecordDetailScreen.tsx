import { router, useLocalSearchParams } from 'expo-router';

import { findRecord } from '../../core/journal';
import { planDeleteRecord } from '../../core/record-changes';
import { getRecordTitle, LONG_TYPE_LABELS } from '../../core/record-labels';
import { getRecordType } from '../../core/records';
import { useConfirmedDelete } from '../../journal/use-confirmed-delete';
import { useJournal } from '../../journal/use-journal';
import { goBack } from '../../navigation/go-back';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { NotFoundScreen } from '../fallback/NotFoundScreen';
import { ShareRecordButton } from '../share/ShareRecordButton';
import { RecordContent } from './RecordContent';

export function RecordDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = findRecord(useJournal(), id);
  const deleteRecord = useConfirmedDelete(
    {
      title: 'Delete this record?',
      message: `Its ${record?.drawingId ? 'notes and drawing' : 'notes'} will be removed from this phone.`,
    },
    (journal, now) => planDeleteRecord(journal, id, now),
  );

  if (!record) return <NotFoundScreen subject="record" />;
  const title = getRecordTitle(record);
  const typeLabel = LONG_TYPE_LABELS[getRecordType(record)];

  return (
    <Screen
      title={title}
      subtitle={title === typeLabel ? undefined : typeLabel}
      onBack={goBack}
      action={<ShareRecordButton record={record} />}
      footer={
        <Row>
          <Button variant="dangerOutline" icon="trash" label="Delete" onPress={deleteRecord} />
          <Column fill>
            <Button
              icon="create"
              label="Edit"
              onPress={() => router.navigate(`/form/edit/${id}`)}
            />
          </Column>
        </Row>
      }
    >
      <RecordContent record={record} />
    </Screen>
  );
}
