import { View } from 'react-native';

import { formatHours, formatHoursByType, type MonthCourtTime } from '../../core/season-court-time';
import { createStylesHook } from '../../theme/theme';
import { SIZE, SPACING } from '../../theme/tokens';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';

/** The text equivalent of `HoursChart`. */
export function HoursList({ months }: { months: MonthCourtTime[] }) {
  const styles = useStyles();
  return months
    .filter(({ minutes }) => minutes.total > 0)
    .map(({ name, minutes }) => (
      <View accessible key={name} style={styles.row}>
        <Row justify="space-between">
          <Text variant="label">{name}</Text>
          <Text variant="label">{formatHours(minutes.total)}</Text>
        </Row>
        <Text variant="metadata" color="muted">
          {formatHoursByType(minutes)}
        </Text>
      </View>
    ));
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingBottom: SPACING.sm, borderBottomWidth: SIZE.border, borderColor: colors.border },
}));
