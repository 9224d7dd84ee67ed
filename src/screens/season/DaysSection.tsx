import type { Season } from '../../core/season';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { HEAT_LEVELS } from './chart-metrics';
import { Headline } from './Headline';
import { HeatMapMonth } from './HeatMapMonth';
import { LegendItem } from './LegendItem';

export function DaysSection({ courtTime: { months, minutesByDate } }: Pick<Season, 'courtTime'>) {
  return (
    <Section title="Days played">
      <Card>
        <Headline value={minutesByDate.size} singular="day" />
        <Row wrap gap="none" align="flex-start" justify="space-between">
          {months.map(({ month, name }) => (
            <HeatMapMonth key={name} month={month} name={name} minutesByDate={minutesByDate} />
          ))}
        </Row>
        <Row aria-hidden wrap>
          {HEAT_LEVELS.map(({ label, opacity }) => (
            <LegendItem key={label} color="success" opacity={opacity} label={label} />
          ))}
        </Row>
      </Card>
    </Section>
  );
}
