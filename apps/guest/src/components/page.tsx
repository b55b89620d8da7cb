import clsx from 'clsx';
import type { ComponentChildren, JSX } from 'preact';
import { Mark } from './mark';

interface PageProps {
  children: ComponentChildren;
  green?: boolean;
}

/** One column, as wide as a phone. */
export function Page({ children, green }: PageProps): JSX.Element {
  return (
    <main class={clsx(green && 'bg-admit text-on-fill')}>
      <div class="mx-auto flex min-h-dvh max-w-110 flex-col gap-3 px-4 pt-4 pb-[max(16px,env(safe-area-inset-bottom))]">
        {children}
      </div>
    </main>
  );
}

interface MastheadProps {
  label?: string;
  title: string;
  advice?: string;
}

export function Masthead({ label, title, advice }: MastheadProps): JSX.Element {
  return (
    <header class="flex flex-col items-center gap-2 pt-[5dvh] pb-4 text-center">
      <Mark size="mb-3 size-16" />
      {label && <p class="eyebrow text-quiet">{label}</p>}
      <h1 class="font-display max-w-full text-[min(2.25rem,12vw)]/tight text-balance" dir="auto">
        {title}
      </h1>
      {advice && <p class="text-quiet text-sm text-balance">{advice}</p>}
    </header>
  );
}
