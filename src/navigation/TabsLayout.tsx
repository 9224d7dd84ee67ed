import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { SIZE, SPACING } from '../theme/tokens';
import { BottomOverlayContext } from '../ui/Screen';
import { RouteGate } from './RouteGate';
import { TAB_BAR_CLEARANCE, TabBar } from './TabBar';
import { TABS } from './tabs';

function renderTabLayout({ route, children }: { route: { name: string }; children: ReactElement }) {
  const tab = TABS.find(({ routeName }) => routeName === route.name);
  if (!tab) throw new Error(`TABS has no entry for routeName=${route.name}`);
  const addButtonClearance = tab.hasAddButton ? SIZE.addButton + SPACING.xs : 0;
  return (
    <BottomOverlayContext value={TAB_BAR_CLEARANCE + addButtonClearance}>
      <RouteGate {...tab}>{children}</RouteGate>
    </BottomOverlayContext>
  );
}

export function TabsLayout() {
  return (
    <Tabs
      screenLayout={renderTabLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
