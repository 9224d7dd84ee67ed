import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform, View } from 'react-native';

import { useSession } from '../auth/session';
import { getSignInHref } from '../auth/sign-in-route';
import { createStylesHook } from '../theme/theme';
import { COMPACT_FONT_SCALE, RADIUS, SIZE, SPACING } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TABS, type TabDefinition } from './tabs';

/** The distance from the bottom safe area to the top of the tab bar. */
export const TAB_BAR_CLEARANCE = SIZE.tabBar + SPACING.sm;

// iOS maps the tab role to no accessibility trait.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { user } = useSession();

  function openTab({ routeName, requiresSignIn }: TabDefinition) {
    if (requiresSignIn && !user) router.navigate(getSignInHref(`/${routeName}`));
    else navigation.navigate(routeName);
  }

  return (
    <View style={[styles.container, { bottom: insets.bottom + SPACING.sm }]}>
      <View role="tablist" style={styles.capsule}>
        {TABS.map((tab) => {
          const isSelected = state.routes[state.index]?.name === tab.routeName;
          return (
            <Touchable
              key={tab.routeName}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={() => openTab(tab)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon
                  name={tab.icon}
                  size={isSelected ? 'md' : 'lg'}
                  color={isSelected ? 'onAction' : 'muted'}
                />
              </View>
              <Text
                variant="caption"
                color={isSelected ? 'text' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {tab.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  capsule: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: SIZE.columnWidth - 2 * SPACING.sm,
    height: SIZE.tabBar,
    paddingHorizontal: SPACING.xs,
    backgroundColor: colors.raised,
    borderRadius: RADIUS.pill,
    borderWidth: SIZE.border,
    borderColor: colors.borderStrong,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    width: SIZE.tabIndicator,
    height: SIZE.tabIndicator,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
    borderRadius: RADIUS.pill,
  },
  selectedIndicator: { backgroundColor: colors.action },
}));
