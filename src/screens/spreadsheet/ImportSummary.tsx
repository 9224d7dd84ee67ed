import { formatCount } from '../../core/format';
import type { ColumnMapping } from '../../spreadsheet/column-mapping';
import type { ImportPlan } from '../../spreadsheet/plan-import';
import { formatExcerpt, type Sheet } from '../../spreadsheet/sheet';
import type { ColorName } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/use-announcement';

interface ImportSummaryProps {
  plan: ImportPlan;
  sheet: Sheet;
  mapping: ColumnMapping;
}

export function ImportSummary({ plan, sheet, mapping }: ImportSummaryProps) {
  const { newRecords, duplicateCount, problems } = plan;
  const hasNewRecords = newRecords.length > 0;
  const title = hasNewRecords ? formatCount(newRecords.length, 'new record') : 'No new records';
  const unusedHeaders = sheet.headers.filter((_, index) => !mapping[index]).map(formatExcerpt);
  useAnnouncement(title);

  return (
    <Card>
      <Row>
        <IconTile icon="documents" color={hasNewRecords ? 'success' : 'text'} />
        <Column fill gap="none">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="metadata" color="muted">
            Your records and cycles stay as they are.
          </Text>
        </Column>
      </Row>
      {duplicateCount > 0 && (
        <SummaryLine icon="checkmark-done">
          {`${formatCount(duplicateCount, 'row is', 'rows are')} already in your journal`}
        </SummaryLine>
      )}
      {problems.length > 0 && (
        <SummaryLine icon="warning" color="warning">
          {`${formatCount(problems.length, 'row')} cannot be imported`}
        </SummaryLine>
      )}
      {unusedHeaders.length > 0 && (
        <SummaryLine icon="remove-circle">{`Columns not used: ${unusedHeaders.join(', ')}`}</SummaryLine>
      )}
      {sheet.titleRowCount > 0 && (
        <SummaryLine icon="information-circle">
          {`${formatCount(sheet.titleRowCount, 'line')} above the table skipped`}
        </SummaryLine>
      )}
    </Card>
  );
}

interface SummaryLineProps {
  icon: IconName;
  color?: ColorName;
  children: string;
}

function SummaryLine({ icon, color, children }: SummaryLineProps) {
  return (
    <Row gap="xs" align="flex-start">
      <Icon name={icon} color={color ?? 'muted'} />
      <Text color={color}>{children}</Text>
    </Row>
  );
}
