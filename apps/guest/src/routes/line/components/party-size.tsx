import type { JSX } from 'preact';
import { Icon } from '@/components/icon';
import { words } from '@/lib/language';

interface PartySizeProps {
  size: number;
  max: number;
  disabled: boolean;
  onChange: (size: number) => void;
}

export function PartySize({ size, max, disabled, onChange }: PartySizeProps): JSX.Element {
  function step(to: number, icon: 'minus' | 'plus', label: string): JSX.Element {
    const allowed = !disabled && to >= 1 && to <= max;
    return (
      <button
        // Not `disabled`, which would drop the keyboard's focus at either end.
        aria-disabled={!allowed}
        aria-label={label}
        class="rounded-control border-outline bg-raised active:bg-chosen grid size-14 cursor-pointer touch-manipulation place-items-center border aria-disabled:opacity-40"
        onClick={() => allowed && onChange(to)}
        type="button"
      >
        <Icon name={icon} />
      </button>
    );
  }

  return (
    <fieldset aria-labelledby="party" class="panel flex min-w-0 flex-col gap-3 p-4 text-center">
      <p class="eyebrow text-quiet" id="party">
        {words.partySize()}
      </p>
      <div class="flex items-center justify-between">
        {step(size - 1, 'minus', words.fewer())}
        <output class="text-4xl font-bold">{size}</output>
        {step(size + 1, 'plus', words.more())}
      </div>
      <p class="text-quiet text-xs">{words.partyHint({ count: max })}</p>
    </fieldset>
  );
}
