import { cleanCode, joinPathOf } from '@vqc/rules';
import { describeBadCode } from '@vqc/ui/join-wording';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '@/components/button';
import { Masthead, Page } from '@/components/page';
import { useTitle } from '@/hooks/use-title';
import { words } from '@/lib/language';

interface CodeEntryProps {
  title?: string;
  advice?: string;
  /** A code that led nowhere, to be corrected rather than typed again. */
  tried?: string;
}

export function CodeEntry({
  title = words.findTitle(),
  advice = words.findAdvice(),
  tried = '',
}: CodeEntryProps): JSX.Element {
  const [typed, setTyped] = useState(tried);
  const [sent, setSent] = useState<string | null>(null);
  const problem = sent === null ? null : describeBadCode(words, sent);
  useTitle(title);

  function find(event: Event): void {
    event.preventDefault();
    const code = cleanCode(typed);
    setSent(code);
    if (!describeBadCode(words, code)) location.assign(joinPathOf(typed));
  }

  return (
    <Page>
      <Masthead advice={advice} title={title} />
      <form class="panel flex flex-col gap-3 p-4" onSubmit={find}>
        <label class="eyebrow text-quiet" for="code">
          {words.codeLabel()}
        </label>
        <input
          aria-describedby="problem"
          aria-invalid={problem !== null}
          autocapitalize="characters"
          autocomplete="off"
          class="rounded-control border-outline bg-raised min-h-16 w-full border px-3 text-center text-2xl font-bold tracking-widest uppercase"
          dir="ltr"
          enterkeyhint="go"
          id="code"
          onInput={(event) => setTyped(event.currentTarget.value)}
          spellcheck={false}
          value={typed}
        />
        <p class="text-stop text-sm empty:hidden" id="problem" role="alert">
          {problem}
        </p>
        <Button look="main">{words.findLine()}</Button>
      </form>
    </Page>
  );
}
