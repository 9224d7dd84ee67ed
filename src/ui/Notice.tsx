import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/theme';
import { getTint, RADIUS, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export const STATUS_ICONS = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

export type Status = keyof typeof STATUS_ICONS;

/** An inline message that belongs to no single field. */
export function Notice({ status, message }: { status: Status; message: string }) {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <Row
      role={status === 'danger' ? 'alert' : 'status'}
      gap="xs"
      style={[styles.notice, { backgroundColor: getTint(colors[status]) }]}
    >
      <Icon name={STATUS_ICONS[status]} color={status} />
      <Text>{message}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACING.sm, borderRadius: RADIUS.input } });
