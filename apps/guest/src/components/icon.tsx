import { type GuestIconName, guestIconPaths, iconStroke } from '@vqc/ui/guest-icons';
import clsx from 'clsx';
import type { JSX } from 'preact';

interface IconProps {
  name: GuestIconName;
  size?: string;
}

export function Icon({ name, size = 'size-6' }: IconProps): JSX.Element {
  const { viewBox, ...stroke } = iconStroke;
  return (
    <svg
      aria-hidden="true"
      class={clsx('shrink-0 stroke-current', size)}
      style={stroke}
      viewBox={viewBox}
    >
      <path d={guestIconPaths[name]} />
    </svg>
  );
}
