import { type Reach, reachOf } from '@vqc/rules';

const WARNINGS: Record<Reach, string | null> = {
  machine:
    'Phones cannot open this: it leads to this computer only. Start the server with HOST=0.0.0.0 for phones on your Wi-Fi, or run “virtual-queue-counter setup” to go live.',
  wifi: 'Guests and staff need to be on the same Wi-Fi as the server to open this.',
  public: null,
};

/** What to say beside a QR or link that not every phone can open. Null when any phone can. */
export function reachWarning(url: string): string | null {
  return WARNINGS[reachOf(url)];
}
