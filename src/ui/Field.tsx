import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { createStylesHook } from '../theme/theme';
import { DURATION_MS, RADIUS, SIZE, SPACING } from '../theme/tokens';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Displayed to the right of `label`. */
  counter?: string;
  children: ReactNode;
}

const SHAKE_OFFSETS = [-6, 6, -3, 0];

/** The label, hint and error around an input. */
export function Field({ label, error, hint, counter, children }: FieldProps) {
  const offsetX = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  useEffect(() => {
    if (error === undefined) return;
    const duration = DURATION_MS.normal / SHAKE_OFFSETS.length;
    offsetX.set(withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration }))));
  }, [error, offsetX]);

  return (
    <Column gap="xxs">
      <Row justify="space-between">
        <Text variant="label">{label}</Text>
        {counter !== undefined && (
          <Text variant="caption" color={error ? 'danger' : 'muted'}>
            {counter}
          </Text>
        )}
      </Row>
      <Animated.View style={shakeStyle}>{children}</Animated.View>
      {error !== undefined && <ErrorBalloon message={error} />}
      {hint !== undefined && (
        <Text variant="metadata" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

function ErrorBalloon({ message }: { message: string }) {
  const styles = useBalloonStyles();
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.balloon}>
      <View style={styles.arrow} />
      <Text variant="caption" color="onDanger">
        {message}
      </Text>
    </View>
  );
}

const useBalloonStyles = createStylesHook((colors) => ({
  balloon: {
    alignSelf: 'flex-start',
    marginTop: SPACING.xxs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs,
    backgroundColor: colors.danger,
    borderRadius: SPACING.xs,
  },
  arrow: {
    position: 'absolute',
    top: -SPACING.xxs,
    left: SPACING.md,
    width: SPACING.xs,
    height: SPACING.xs,
    backgroundColor: colors.danger,
    transform: [{ rotate: '45deg' }],
  },
}));

/** The box of a text, date or time input. */
export const useInputStyles = createStylesHook((colors) => ({
  box: {
    minHeight: SIZE.field,
    padding: SPACING.sm,
    backgroundColor: colors.raised,
    borderRadius: RADIUS.input,
    borderWidth: SIZE.border,
    borderColor: colors.borderStrong,
  },
  focused: { borderColor: colors.action, outlineStyle: 'solid', outlineWidth: 0 },
  invalid: {
    padding: SPACING.sm - SIZE.border,
    borderWidth: SIZE.borderThick,
    borderColor: colors.danger,
  },
}));
