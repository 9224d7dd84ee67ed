import { Image, StyleSheet } from 'react-native';

import { SIZE } from '../theme/tokens';

export function BrandMark() {
  return <Image aria-hidden source={require('../../assets/mark.png')} style={styles.mark} />;
}

const styles = StyleSheet.create({ mark: { width: SIZE.mark, height: SIZE.mark } });
