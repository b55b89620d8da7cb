import { shareText } from '@/platform/share';
import { showToast } from './toast';

/** Opens the share sheet, or copies where there is none and says so. */
export async function share(message: string): Promise<void> {
  const outcome = await shareText(message);
  if (outcome === 'copied') showToast('Copied', 'success');
  if (outcome === 'failed') showToast('Could not share. Select the text and copy it.', 'error');
}
