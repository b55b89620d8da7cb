import type { IconName } from '@vqc/ui/icons';
import { usePass } from '@/hooks/use-account';
import { useVenue } from '@/hooks/use-venue';

interface Tab {
  name: string;
  label: string;
  icon: IconName;
  only?: 'person' | 'admin';
}

const tabs: Tab[] = [
  { name: 'counter', label: 'Counter', icon: 'counter' },
  { name: 'queue', label: 'Queue', icon: 'queue' },
  { name: 'analytics', label: 'Analytics', icon: 'chart', only: 'person' },
  { name: 'staff', label: 'Staff', icon: 'staff', only: 'admin' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
];

/** The tabs that this person, or this door pass, may open. */
export function useTabs(): Tab[] {
  const is = { person: usePass() === null, admin: useVenue(({ role }) => role === 'admin') };
  return tabs.filter(({ only }) => !only || is[only]);
}
