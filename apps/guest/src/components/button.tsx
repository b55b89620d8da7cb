import type { IconName } from '@vqc/ui/icons';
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
  icon?: IconName;
  busy?: boolean;
  autofocus?: boolean;
  /** Without it, the button submits its form. */
  onClick?: () => void;
}

export function Button({
  children,
  look = 'plain',
  icon,
  busy,
  autofocus,
  onClick,
}: ButtonProps): JSX.Element {
  return (
    <button
      aria-busy={busy}
      autofocus={autofocus}
      class={clsx(
        'rounded-control flex w-full cursor-pointer touch-manipulation items-center justify-center gap-2 border px-4 py-2 font-bold transition-transform active:scale-97',
        LOOKS[look],
      )}
      onClick={onClick}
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
