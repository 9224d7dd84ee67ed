import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { getTint, RADIUS, SIZE, type ColorName } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color: ColorName;
  shape?: 'disc' | 'largeDisc' | 'square';
}

export function IconTile({ icon, color, shape = 'disc' }: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, styles[shape], { backgroundColor: getTint(colors[color]) }]}>
      <Icon name={icon} color={color} size={shape === 'largeDisc' ? 'xl' : 'md'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  disc: { width: SIZE.iconTile, borderRadius: RADIUS.pill },
  largeDisc: { width: SIZE.addButton, borderRadius: RADIUS.pill },
  square: { width: SIZE.iconTile, borderRadius: RADIUS.input },
});
