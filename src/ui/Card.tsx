import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme/theme';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { Column, type LayoutProps } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...layoutProps }: LayoutProps) {
  const styles = useStyles();
  return <Column {...layoutProps} style={[styles.card, style]} />;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps) {
  const styles = useStyles();
  return <Touchable {...touchableProps} style={[styles.card, styles.touchable, style]} />;
}

/** A card whose children are separated by rules. */
export function DividedCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divided}>{child}</View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: SPACING.md,
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    borderWidth: SIZE.border,
    borderColor: colors.border,
  },
  touchable: { gap: SPACING.xs },
  divided: { paddingTop: SPACING.sm, borderTopWidth: SIZE.border, borderColor: colors.border },
}));
