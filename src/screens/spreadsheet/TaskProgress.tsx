import { Column, Row } from '../../ui/Layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

export function TaskProgress({ label, fraction }: { label: string; fraction: number }) {
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="label">{label}</Text>
        <Text variant="label" color="muted">{`${Math.round(fraction * 100)}%`}</Text>
      </Row>
      <ProgressBar label={label} fraction={fraction} />
    </Column>
  );
}
