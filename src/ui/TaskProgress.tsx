import { Column, Row } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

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
