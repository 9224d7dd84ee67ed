import type { Sketch } from '../../core/drawings';
import { playHaptic } from '../../device/haptics';
import { SIZE } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { useDialog } from '../../ui/DialogProvider';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { SketchImage } from '../drawing/SketchImage';

interface SketchAttachmentProps {
  sketch: Sketch;
  onEdit(): void;
  onRemove(): void;
}

export function SketchAttachment({ sketch, onEdit, onRemove }: SketchAttachmentProps) {
  const { confirm } = useDialog();

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: 'Remove the drawing?',
      message: 'Your notes stay as they are.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    playHaptic('delete');
    onRemove();
  }

  return (
    <Card>
      <Row gap="md">
        <SketchImage sketch={sketch} width={SIZE.thumbnail} label="Drawing thumbnail" />
        <Column fill>
          <Column gap="none">
            <Text variant="section">Drawing attached</Text>
            <Text variant="metadata" color="muted">
              It is kept with this record.
            </Text>
          </Column>
          <Row gap="xs">
            <IconButton icon="create" label="Edit drawing" onPress={onEdit} />
            <IconButton icon="trash" label="Remove drawing" onPress={confirmRemoval} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
