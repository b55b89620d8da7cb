import clsx from 'clsx';
import type { ComponentChildren, JSX } from 'preact';
import { LanguagePicker } from './language-picker';
import { Mark } from './mark';

interface PageProps {
  children: ComponentChildren;
  green?: boolean;
}

/** One column, as wide as a phone. */
export function Page({ children, green }: PageProps): JSX.Element {
  return (
    <main class={clsx('flex min-h-full', green && 'bg-admit text-on-fill')}>
      <div class="mx-auto flex w-full max-w-110 flex-col gap-3 px-4 pt-3 pb-[max(16px,env(safe-area-inset-bottom))]">
        {children}
        <footer class="mt-auto flex">
          <LanguagePicker />
        </footer>
      </div>
    </main>
  );
}

interface MastheadProps {
  /** Goes above a title that is a venue's name, which the pixel face would make hard to read. */
  label?: string;
  title: string;
  advice?: string;
}

export function Masthead({ label, title, advice }: MastheadProps): JSX.Element {
  return (
    <header class="flex flex-col items-center gap-2 pt-[4vh] pb-3 text-center">
      <Mark size="mb-2 size-16" />
      {label && <p class="eyebrow text-quiet">{label}</p>}
      <h1
        class={clsx(
          'max-w-full text-balance',
          label ? 'text-[min(1.875rem,9vw)]/tight' : 'font-display text-[min(2.25rem,12vw)]/tight',
        )}
        dir="auto"
      >
        {title}
      </h1>
      {advice && <p class="text-quiet text-sm text-balance">{advice}</p>}
    </header>
  );
}
