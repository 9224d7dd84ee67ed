import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type ColorName } from '../../theme/tokens';
import { TouchableCard } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';

interface SeasonRowProps {
  icon: IconName;
  color: ColorName;
  title: string;
  metadata: string;
  href: Href;
  /** Displayed before the chevron. */
  children?: ReactNode;
}

export function SeasonRow({ icon, color, title, metadata, href, children }: SeasonRowProps) {
  return (
    <TouchableCard onPress={() => router.navigate(href)} style={styles.row}>
      <Row>
        <IconTile icon={icon} color={color} shape="square" />
        <Column fill gap="none">
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="metadata" color="muted" numberOfLines={3}>
            {metadata}
          </Text>
        </Column>
        {children}
        <Icon name="chevron-forward" color="muted" />
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({ row: { padding: SPACING.sm } });
