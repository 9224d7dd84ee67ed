import { useState } from 'react';

import type { Season } from '../../core/season';
import { toHours } from '../../core/season-court-time';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { Headline } from './Headline';
import { HoursChart } from './HoursChart';
import { HoursLegend } from './HoursLegend';
import { HoursList } from './HoursList';

export function HoursSection({ courtTime: { minutes, months } }: Pick<Season, 'courtTime'>) {
  const [isListShown, setIsListShown] = useState(false);
  return (
    <Section title="Hours on court">
      <Card>
        <Row wrap justify="space-between">
          <Headline value={toHours(minutes.total)} singular="hour" />
          <Chip
            role="checkbox"
            icon="list"
            label="List"
            isSelected={isListShown}
            onPress={() => setIsListShown(!isListShown)}
          />
        </Row>
        {isListShown ? <HoursList months={months} /> : <HoursChart months={months} />}
        <HoursLegend minutes={minutes} />
      </Card>
    </Section>
  );
}
