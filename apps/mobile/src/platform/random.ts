import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto, and `uuid` draws its ids from it.
if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });
