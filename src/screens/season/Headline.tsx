import { StyleSheet } from 'react-native';

import { formatNumber } from '../../core/format';
import { TYPOGRAPHY } from '../../theme/tokens';
import { Text } from '../../ui/Text';

interface HeadlineProps {
  value: number;
  singular: string;
  plural?: string;
}

/** A card's leading figure with its unit. */
export function Headline({ value, singular, plural = `${singular}s` }: HeadlineProps) {
  return (
    <Text color="muted" style={styles.line}>
      <Text variant="display">{formatNumber(value)}</Text> {value === 1 ? singular : plural}
    </Text>
  );
}

// The unit's own line height would clip the larger figure.
const styles = StyleSheet.create({ line: { lineHeight: TYPOGRAPHY.display.lineHeight } });
