import type { LineTicket } from '@vqc/models';
import { partiesByDoor } from '@vqc/stores/line/line-list';
import type { IconName } from '@vqc/ui/icons';
import type { Hue } from '@/components/tone';
import { useVenue } from '@/hooks/use-venue';
import { useLine } from './use-line';

interface DoorParties {
  label: string;
  tone: Hue;
  icon: IconName;
  tickets: LineTicket[];
}

/** The parties that a scan told to wait, by whether they fit now. */
export function useDoorParties(): DoorParties[] {
  const free = useVenue((venue) => venue.maxCapacity - venue.present);
  const called = useLine((line) => line.called);
  const { fitting, waiting } = partiesByDoor(called, free);
  const parties: DoorParties[] = [
    { label: 'Fits now, scan again', tone: 'admit', icon: 'check', tickets: fitting },
    { label: 'Waiting by the door', tone: 'wait', icon: 'door', tickets: waiting },
  ];
  return parties.filter(({ tickets }) => tickets.length > 0);
}
