// Browsers have `crypto.getRandomValues` on every origin.
export {};
