import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { JournalRecord } from '../../core/records';
import { SIZE, SPACING } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { CueCard } from './CueCard';
import { PinChip } from './PinChip';
import { useDeckSwipe } from './use-deck-swipe';

export function CueDeck({ cards }: { cards: JournalRecord[] }) {
  const cardWidth = Math.min(useWindowDimensions().width, SIZE.columnWidth) - 2 * SPACING.md;
  // The gap is narrower than the gutter, so the edge of the next card shows.
  const stride = cardWidth + SPACING.xs;
  const { index, gesture, trackStyle, showCard, isSettled } = useDeckSwipe(cards.length, stride);
  const firstMountedIndex = Math.max(0, index - 1);
  const currentCard = cards[index];

  function openRecord(record: JournalRecord) {
    if (isSettled()) router.navigate(`/record/${record.id}`);
  }

  return (
    <Column gap="xxs">
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[{ width: cards.length * stride }, trackStyle]}>
            <Row gap="xs" style={{ paddingLeft: firstMountedIndex * stride }}>
              {cards.slice(firstMountedIndex, index + 2).map((record) => (
                <View key={record.id} style={{ width: cardWidth }}>
                  <CueCard
                    record={record}
                    isHidden={record !== currentCard}
                    onPress={() => openRecord(record)}
                  />
                </View>
              ))}
            </Row>
          </Animated.View>
        </View>
      </GestureDetector>
      <Row wrap gap="none" justify="space-between">
        {currentCard && <PinChip record={currentCard} />}
        <Row gap="none">
          <IconButton
            variant="plain"
            icon="chevron-back"
            label="Previous card"
            isDisabled={index === 0}
            onPress={() => showCard(index - 1)}
          />
          <Text variant="caption" color="muted" aria-live="polite">
            {`${index + 1} of ${cards.length}`}
          </Text>
          <IconButton
            variant="plain"
            icon="chevron-forward"
            label="Next card"
            isDisabled={index === cards.length - 1}
            onPress={() => showCard(index + 1)}
          />
        </Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  viewport: { marginHorizontal: -SPACING.md, paddingLeft: SPACING.md, overflow: 'hidden' },
});
