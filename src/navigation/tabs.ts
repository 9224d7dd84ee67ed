import type { IconName } from '../ui/Icon';

export interface TabDefinition {
  routeName: string;
  label: string;
  icon: IconName;
  requiresSignIn: boolean;
  requiresJournal: boolean;
  allowsPartialJournal?: boolean;
  hasAddButton: boolean;
}

const DEFAULTS = { requiresSignIn: false, requiresJournal: true, hasAddButton: false };

export const TABS: TabDefinition[] = [
  {
    ...DEFAULTS,
    routeName: 'index',
    label: 'Home',
    icon: 'home',
    allowsPartialJournal: true,
    hasAddButton: true,
  },
  { ...DEFAULTS, routeName: 'calendar', label: 'Calendar', icon: 'calendar', hasAddButton: true },
  { ...DEFAULTS, routeName: 'records', label: 'Records', icon: 'albums', requiresSignIn: true },
  {
    ...DEFAULTS,
    routeName: 'settings',
    label: 'Settings',
    icon: 'settings',
    requiresJournal: false,
  },
];
