/** By itself, so that a screen can ask whether there is a guest without loading any of their code. */
export const GUEST_STORAGE_KEY = 'vqc.guest';
