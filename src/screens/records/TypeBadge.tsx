import { TYPE_LABELS } from '../../core/record-labels';
import type { RecordType } from '../../core/records';
import { Badge } from '../../ui/Badge';
import type { IconName } from '../../ui/Icon';

export const TYPE_ICONS: Record<RecordType, IconName> = {
  lesson: 'school',
  makeup: 'refresh',
  game: 'tennisball',
  tournament: 'trophy',
};

export function TypeBadge({ type }: { type: RecordType }) {
  return <Badge label={TYPE_LABELS[type]} color={type} />;
}
