import AsyncStorage from '@react-native-async-storage/async-storage';

export interface Product {
  id: string;
  /** What is bought and at what price, in the store's words. */
  description: string;
}

/** An app store. A receipt means nothing until the server has verified it. */
export interface Billing {
  products: () => Promise<Product[]>;
  /** Resolves to the receipt, or to null when the buyer backs out. */
  purchase: (productId: string) => Promise<string | null>;
  /** Resolves to the receipt of the last purchase, or to null when there was none. */
  restore: () => Promise<string | null>;
}

const RECEIPT_KEY = 'vqc.stand-in-receipt.1';

/** No store is wired in. This one charges nothing, and only the demo server takes its receipts. */
export const billing: Billing = {
  products: async () => [
    { id: 'pro-30-days', description: '30 days of Pro. This demo charges nothing.' },
  ],
  async purchase(productId) {
    const receipt = `stand-in:${productId}:${crypto.getRandomValues(new Uint32Array(2)).join('-')}`;
    await AsyncStorage.setItem(RECEIPT_KEY, receipt);
    return receipt;
  },
  restore: () => AsyncStorage.getItem(RECEIPT_KEY),
};
