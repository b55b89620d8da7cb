export type Hue = 'action' | 'live' | 'admit' | 'wait' | 'stop' | 'quiet';
export type Tone = Hue | 'ink' | 'on-fill';

export const textTones: Record<Tone, string> = {
  ink: 'text-ink',
  quiet: 'text-quiet',
  'on-fill': 'text-on-fill',
  action: 'text-action',
  live: 'text-live',
  admit: 'text-admit',
  wait: 'text-wait',
  stop: 'text-stop',
};

/** A tinted surface with a border in the same hue. */
export const tintTones: Record<Hue, string> = {
  quiet: 'border-outline bg-raised',
  action: 'border-action bg-action-soft',
  live: 'border-live bg-live-soft',
  admit: 'border-admit bg-admit-soft',
  wait: 'border-wait bg-wait-soft',
  stop: 'border-stop bg-stop-soft',
};
