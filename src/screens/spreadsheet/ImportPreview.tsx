import type { ReactNode } from 'react';

import { formatCount } from '../../core/format';
import { reassignColumn } from '../../spreadsheet/import-settings';
import type { Sheet } from '../../spreadsheet/sheet';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { TaskProgress } from '../../ui/TaskProgress';
import { ColumnList } from './ColumnList';
import { ImportFrame } from './ImportFrame';
import { ImportSummary } from './ImportSummary';
import { ProblemList } from './ProblemList';
import { QuestionList } from './QuestionList';
import { RecordSamples } from './RecordSamples';
import { useImportCommit } from './use-import-commit';
import { useImportPlan } from './use-import-plan';

interface ImportPreviewProps {
  fileName: string;
  sheet: Sheet;
  pickButton: ReactNode;
}

export function ImportPreview({ fileName, sheet, pickButton }: ImportPreviewProps) {
  const { choices, setChoices, questions, planning, latestPlan } = useImportPlan(sheet);
  const { commitRecords, commitFraction } = useImportCommit();

  function renderFooter() {
    if (planning.status === 'running') {
      const label = `Checking ${formatCount(sheet.rows.length, 'row')}`;
      return <TaskProgress label={label} fraction={planning.fraction} />;
    }
    if (planning.status === 'failed') return <Notice status="danger" message={planning.message} />;
    if (!choices.mapping.includes('date')) {
      return <Notice status="warning" message="Tap the column of dates and choose Date." />;
    }
    const plan = planning.result;
    if (!plan) return <Notice status="warning" message="Answer above to see the preview." />;
    const recordCount = plan.newRecords.length;
    return (
      <Button
        label={
          recordCount > 0 ? `Import ${formatCount(recordCount, 'record')}` : 'Nothing new to import'
        }
        isDisabled={recordCount === 0}
        onPress={() => commitRecords(plan.newRecords)}
      />
    );
  }

  if (commitFraction !== undefined) {
    return (
      <ImportFrame fileName={fileName}>
        <Card>
          <TaskProgress label="Adding to your journal" fraction={commitFraction} />
        </Card>
      </ImportFrame>
    );
  }

  return (
    <ImportFrame fileName={fileName} footer={renderFooter()}>
      <QuestionList questions={questions} choices={choices} onChange={setChoices} />
      {latestPlan && (
        <>
          <ImportSummary plan={latestPlan} sheet={sheet} mapping={choices.mapping} />
          <ProblemList problems={latestPlan.problems} />
          <RecordSamples records={latestPlan.newRecords} />
        </>
      )}
      <ColumnList
        sheet={sheet}
        mapping={choices.mapping}
        onAssign={(columnIndex, field) => setChoices(reassignColumn(choices, columnIndex, field))}
      />
      {pickButton}
    </ImportFrame>
  );
}
