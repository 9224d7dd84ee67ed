import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';

interface NoticeCardProps {
  icon: IconName;
  color: 'success' | 'warning';
  title: string;
  message: string;
  actionLabel: string;
  onAction(): void;
  onDismiss(): void;
}

export function NoticeCard(props: NoticeCardProps) {
  const { icon, color, title, message, actionLabel, onAction, onDismiss } = props;
  return (
    <Card role="group" aria-label={title}>
      <Row>
        <IconTile icon={icon} color={color} />
        <Column fill gap="none">
          <Text variant="label">{title}</Text>
          <Text variant="metadata" color="muted">
            {message}
          </Text>
        </Column>
        <IconButton variant="plain" icon="close" label="Dismiss" onPress={onDismiss} />
      </Row>
      <Button variant="secondary" label={actionLabel} onPress={onAction} />
    </Card>
  );
}
