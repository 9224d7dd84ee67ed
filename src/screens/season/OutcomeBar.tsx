import { StyleSheet, View } from 'react-native';

import { OUTCOMES, type Outcome } from '../../core/records';
import type { OutcomeCounts } from '../../core/season-outcomes';
import { useTheme } from '../../theme/theme';
import { RADIUS, SPACING, type ColorName } from '../../theme/tokens';
import { CHART_METRICS } from './chart-metrics';

export const SEGMENT_COLORS: Record<Outcome, ColorName> = {
  win: 'success',
  loss: 'danger',
  draw: 'muted',
};

/** Decorative: the caller also shows `counts` as text. */
export function OutcomeBar({ counts }: { counts: OutcomeCounts }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) => (
        <View
          key={outcome}
          style={{ flex: counts[outcome], backgroundColor: colors[SEGMENT_COLORS[outcome]] }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: SPACING.xs,
    flexDirection: 'row',
    gap: CHART_METRICS.gap,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
