import { useWindowDimensions } from 'react-native';

import { TYPE_LABELS } from '../../core/record-labels';
import { RECORD_TYPES } from '../../core/records';
import { formatHours, type MinutesByType } from '../../core/season-court-time';
import { Grid } from '../../ui/Grid';
import { Row } from '../../ui/Layout';
import { LegendItem } from './LegendItem';

const MIN_SINGLE_ROW_WINDOW_WIDTH = 350;

export function HoursLegend({ minutes }: { minutes: MinutesByType }) {
  const { width, fontScale } = useWindowDimensions();
  const items = RECORD_TYPES.map((type) => (
    <LegendItem
      key={type}
      color={type}
      label={TYPE_LABELS[type]}
      value={formatHours(minutes[type])}
    />
  ));
  if (width < MIN_SINGLE_ROW_WINDOW_WIDTH * fontScale) return <Grid>{items}</Grid>;
  return (
    <Row gap="xs" justify="space-between">
      {items}
    </Row>
  );
}
