import type { Result } from '@vqc/api';
import { type Action, useAction } from '@/hooks/use-action';
import { api } from '@/lib/stores';
import { showToast } from '@/lib/toast';
import { billing } from '@/platform/billing';

interface Purchase {
  upgrade: Action<[productId: string], boolean>;
  restore: Action<[], boolean>;
}

function storeFailure(message: string): Result<boolean> {
  return [{ status: 402, code: 'store', message }, null];
}

/** Takes a receipt from the store to the server, which alone changes the plan. */
export function usePurchase(venueId: string, onVerified: () => Promise<unknown>): Purchase {
  async function verify(
    fromStore: Promise<string | null>,
    noReceipt: string,
  ): Promise<Result<boolean>> {
    const receipt = await fromStore.catch((error: Error) => error);
    if (receipt instanceof Error) return storeFailure(receipt.message);
    if (!receipt) return storeFailure(noReceipt);
    const [error] = await api.verifyReceipt({ venueId, receipt });
    if (error) return [error, null];
    await onVerified();
    showToast('This venue is on Pro', 'success');
    return [null, true];
  }

  return {
    upgrade: useAction((productId: string) =>
      verify(billing.purchase(productId), 'Nothing was bought.'),
    ),
    restore: useAction(() => verify(billing.restore(), 'No earlier purchase was found.')),
  };
}
