import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/theme';
import { RADIUS, SPACING, type ColorName } from '../../theme/tokens';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';

interface LegendItemProps {
  color: ColorName;
  opacity?: number;
  label: string;
  value?: string;
}

export function LegendItem({ color, opacity, label, value }: LegendItemProps) {
  const { colors } = useTheme();
  return (
    <View accessible>
      <Row gap="xxs">
        <View style={[styles.swatch, { backgroundColor: colors[color], opacity }]} />
        <Text variant="metadata" color="muted">
          {label}
        </Text>
      </Row>
      {value !== undefined && <Text variant="section">{value}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { width: SPACING.xs, height: SPACING.xs, borderRadius: RADIUS.pill },
});
