import { reachOf } from '@vqc/rules';
import { reachWarning } from '@vqc/ui/reach-words';
import { signs } from './language';

/** Guests are told of the Wi-Fi in their language. A dead address is for the operator to mend. */
export function reachAdvice(joinUrl: string): string | null {
  return reachOf(joinUrl) === 'wifi' ? signs.sameWifi() : reachWarning(joinUrl);
}
