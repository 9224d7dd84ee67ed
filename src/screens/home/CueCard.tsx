import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { hasShortCue } from '../../core/cues';
import { formatDate } from '../../core/format';
import { getRecordTitle } from '../../core/record-labels';
import { getRecordType, type JournalRecord } from '../../core/records';
import { ColorSchemeContext } from '../../theme/theme';
import { RADIUS, SPACING, TYPOGRAPHY, type ColorName } from '../../theme/tokens';
import { TouchableCard } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { TypeBadge } from '../records/TypeBadge';
import { CourtMotif } from './CourtMotif';

const SHORT_CUE = { variant: 'cue', numberOfLines: 4 } as const;
const LONG_CUE = { variant: 'note', numberOfLines: 5 } as const;
const CUE_AREA_HEIGHT = TYPOGRAPHY.note.lineHeight * LONG_CUE.numberOfLines;

interface DeckCardProps {
  color: ColorName;
  /** True for an off-screen neighbour, which assistive technology must skip. */
  isHidden?: boolean;
  onPress(): void;
  children: ReactNode;
}

/** Midnight navy in both themes, so that the deck leads the page. */
export function DeckCard({ color, isHidden = false, onPress, children }: DeckCardProps) {
  return (
    <ColorSchemeContext value="dark">
      <TouchableCard
        aria-hidden={isHidden}
        tabIndex={isHidden ? -1 : 0}
        onPress={onPress}
        style={styles.card}
      >
        <CourtMotif color={color} />
        {children}
      </TouchableCard>
    </ColorSchemeContext>
  );
}

interface CueCardProps extends Pick<DeckCardProps, 'isHidden' | 'onPress'> {
  record: JournalRecord;
}

export function CueCard({ record, ...cardProps }: CueCardProps) {
  const { fontScale } = useWindowDimensions();
  const type = getRecordType(record);
  const cue = record.rememberNext.trim();
  return (
    <DeckCard color={type} {...cardProps}>
      <Row justify="space-between">
        <TypeBadge type={type} />
        <Text variant="caption" color="muted" numberOfLines={1}>
          {formatDate(record.date)}
        </Text>
      </Row>
      {/* A fixed height keeps the page still while cards of different lengths pass. */}
      <Column
        justify="center"
        style={{ height: Math.ceil(CUE_AREA_HEIGHT * fontScale) + SPACING.xxs }}
      >
        <Text {...(hasShortCue(record) ? SHORT_CUE : LONG_CUE)}>{cue}</Text>
      </Column>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {getRecordTitle(record)}
      </Text>
    </DeckCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.sheet, overflow: 'hidden' },
});
