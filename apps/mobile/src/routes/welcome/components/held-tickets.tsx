import AsyncStorage from '@react-native-async-storage/async-storage';
import { GUEST_STORAGE_KEY } from '@vqc/stores/guest/storage-key';
import type { ReactNode } from 'react';
import { useLazyModule } from '@/hooks/use-lazy-module';
import { type GuestScreens, loadScreens } from '@/routes/customer/load-screens';

/** Most staff have never been in a line, and load none of a guest's code. */
async function loadForGuest(): Promise<Partial<GuestScreens>> {
  return (await AsyncStorage.getItem(GUEST_STORAGE_KEY)) ? loadScreens() : {};
}

interface HeldTicketsProps {
  /** Goes straight to a live ticket, once per launch. */
  reopen?: boolean;
}

export function HeldTickets({ reopen = false }: HeldTicketsProps): ReactNode {
  const TicketRows = useLazyModule(loadForGuest).data?.TicketRows;
  return TicketRows && <TicketRows reopen={reopen} />;
}
