import { useState } from 'react';

import { formatCount, joinMetadata } from '../../core/format';
import { useJournal } from '../../journal/use-journal';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { NewCycleFields } from '../cycles/NewCycleFields';
import type { CycleOfferState } from './use-cycle-offer';

interface CycleOfferProps {
  offer: CycleOfferState;
  onCreated(cycleId: string): void;
}

export function CycleOffer({ offer, onCreated }: CycleOfferProps) {
  const previousCycle = useJournal().cycles.at(-1);
  // A renewal is already filled in, so its fields stay collapsed until the player asks for them.
  const [isExpanded, setIsExpanded] = useState(!previousCycle || offer.isEdited);

  async function acceptOffer() {
    const cycleId = await offer.createCycle();
    if (cycleId) onCreated(cycleId);
  }

  return (
    <Card>
      <Row>
        <Column fill gap="none">
          <Text role="heading" variant="section">
            Start a new cycle?
          </Text>
          <Text color="muted">
            {previousCycle && !isExpanded
              ? joinMetadata([
                  offer.form.values.title,
                  formatCount(previousCycle.totalSessions, 'session'),
                ])
              : 'It counts the lessons in your pack.'}
          </Text>
        </Column>
        {!isExpanded && <Chip label="Change" onPress={() => setIsExpanded(true)} />}
      </Row>
      {isExpanded && <NewCycleFields form={offer.form} />}
      <Row gap="xs">
        <Column fill>
          <Button
            variant="secondary"
            label="Create cycle"
            isBusy={offer.form.isSubmitting}
            onPress={acceptOffer}
          />
        </Column>
        <Button variant="plain" label="Not now" onPress={() => offer.setIsDeclined(true)} />
      </Row>
    </Card>
  );
}
