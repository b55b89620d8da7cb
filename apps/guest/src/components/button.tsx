import type { GuestIconName } from '@vqc/ui/guest-icons';
import clsx from 'clsx';
import type { ComponentChildren, JSX } from 'preact';
import { Icon } from './icon';

const LOOKS = {
  main: 'min-h-16 border-action bg-action text-lg text-on-fill outline-ink',
  plain: 'min-h-12 border-outline bg-raised text-ink',
  danger: 'min-h-12 border-stop bg-stop-soft text-stop',
  bare: 'min-h-12 border-transparent underline underline-offset-4',
};

interface ButtonProps {
  children: ComponentChildren;
  look?: keyof typeof LOOKS;
  icon?: GuestIconName;
  busy?: boolean;
  /** Without it, the button submits its form. */
  onClick?: () => void;
}

export function Button({
  children,
  look = 'plain',
  icon,
  busy,
  onClick,
}: ButtonProps): JSX.Element {
  return (
    <button
      aria-busy={busy}
      class={clsx(
        'rounded-control flex w-full cursor-pointer touch-manipulation items-center justify-center gap-2 border px-4 py-2 font-bold active:opacity-70',
        LOOKS[look],
      )}
      // A double tap's second half may land on whatever the first one brought up.
      onClick={({ detail }) => detail < 2 && onClick?.()}
      type={onClick ? 'button' : 'submit'}
    >
      {busy && (
        <span class="size-5 shrink-0 rounded-full border-3 border-r-transparent motion-safe:animate-spin" />
      )}
      {icon && !busy && <Icon name={icon} />}
      {children}
    </button>
  );
}
