import type { Permission } from '@hiring/shared/access';
import type { IconName } from '@/components/ui';

export type Link = [path: string, icon: IconName, title: string, detail: string, needs?: Permission];

export const TABS = [
  ['index', 'Home', 'home'],
  ['requisitions', 'Requisitions', 'briefcase'],
  ['candidates', 'Candidates', 'people'],
  ['calendar', 'Calendar', 'calendar'],
  ['more', 'More', 'grid'],
] as const;

/** Under More. The side rail lists them too. */
export const WORK: Link[] = [
  ['/headcount', 'bar-chart', 'Headcount', 'Budgets and seats'],
  ['/analytics', 'analytics', 'Analytics', 'Funnel, sources and time to hire'],
  ['/offers', 'document-text', 'Offers', 'From draft to signed'],
  ['/tasks', 'checkbox', 'My tasks', 'Onboarding that you own'],
];
export const SETTINGS: Link = ['/settings', 'settings', 'Settings', 'You and your company'];
