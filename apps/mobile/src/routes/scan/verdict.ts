import type { ScanResult } from '@vqc/models';
import type { Scan } from '@vqc/stores/line/scanner';
import { formatDoor } from '@vqc/ui/counter-words';
import { formatCount, formatDay, formatTicketNumber, formatTime } from '@vqc/ui/format';
import type { IconName } from '@vqc/ui/icons';

export interface Verdict {
  /** `quiet` when the ticket could not be checked. */
  hue: 'admit' | 'wait' | 'stop' | 'quiet';
  icon: IconName;
  title: string;
  detail?: string;
}

function refusal(
  { reason, usedAt, usedDoor, usedDeviceId }: ScanResult,
  timeZone: string,
  tonightSince: number,
): string {
  if (reason === 'expired') return 'Expired';
  if (reason === 'left') return 'Left the line';
  if (reason === 'noshow') return 'Marked no-show';
  if (reason !== 'used') return 'Invalid';
  if (!usedAt) return 'Already used';
  const day = Date.parse(usedAt) < tonightSince ? ` on ${formatDay(usedAt, timeZone)}` : '';
  const used = `Already used${day} at ${formatTime(usedAt, timeZone)}`;
  if (!usedDeviceId) return used;
  return `${used}, ${formatDoor({ name: usedDoor ?? null, deviceId: usedDeviceId })}`;
}

/** What the door reads at arm's length. */
export function verdictOf(
  { shown, answer: [error, scan] }: Scan,
  timeZone: string,
  tonightSince: number,
): Verdict {
  if (error?.status === 0) {
    const detail = 'The ticket was not checked. Trying again never counts it twice.';
    return { hue: 'quiet', icon: 'offline', title: 'No connection', detail };
  }
  if (error) return { hue: 'quiet', icon: 'warning', title: 'Not checked', detail: error.message };
  if (scan.number === undefined) {
    const detail =
      'token' in shown
        ? 'This is not a ticket for this venue.'
        : 'No ticket has that number and those characters.';
    return { hue: 'stop', icon: 'cross', title: refusal(scan, timeZone, tonightSince), detail };
  }

  const number = formatTicketNumber(scan.number);
  const party = (scan.partySize ?? 1) > 1 ? `Party of ${scan.partySize}` : undefined;
  if (scan.result === 'admit') {
    return { hue: 'admit', icon: 'check', title: `Admit ${number}`, detail: party };
  }
  const detail = party ? `${number} · ${party}` : number;
  if (scan.result === 'invalid') {
    return { hue: 'stop', icon: 'cross', title: refusal(scan, timeZone, tonightSince), detail };
  }
  if (scan.reason === 'full') {
    return { hue: 'wait', icon: 'door', title: 'Full: wait by the door', detail };
  }
  const title = `Not called yet, position ${formatCount(scan.position ?? 0)}`;
  return { hue: 'wait', icon: 'clock', title, detail };
}
