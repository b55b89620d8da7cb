import type { DoorPass } from '@vqc/stores/account/account';
import { useStore } from 'zustand';
import { account } from '@/lib/stores';

/** The door pass that this device works under. Null for a person with an account. */
export function usePass(): DoorPass | null {
  return useStore(account, ({ user, pass }) => user && pass);
}
