import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';

interface YearStepperProps {
  /** Newest first. */
  years: number[];
  year: number;
  onChange(year: number | undefined): void;
}

export function YearStepper({ years, year, onChange }: YearStepperProps) {
  const index = years.indexOf(year);
  return (
    <Card gap="none" align="center" justify="space-between" style={styles.stepper}>
      <IconButton
        variant="plain"
        icon="chevron-back"
        label="Previous year"
        isDisabled={index === years.length - 1}
        onPress={() => onChange(years[index + 1])}
      />
      <Text variant="section" aria-live="polite" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {year}
      </Text>
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label="Next year"
        isDisabled={index === 0}
        onPress={() => onChange(years[index - 1])}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', padding: SPACING.none, borderRadius: RADIUS.pill },
});
