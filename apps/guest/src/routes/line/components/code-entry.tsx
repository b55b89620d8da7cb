import { CODE_LENGTH } from '@vqc/models/limits';
import { cleanCode, codeProblem } from '@vqc/rules';
import { guestWords } from '@vqc/ui/ticket-wording';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '@/components/button';
import { Masthead, Page } from '@/components/page';
import { useTitle } from '@/hooks/use-title';

interface CodeEntryProps {
  title?: string;
  advice?: string;
}

export function CodeEntry({
  title = guestWords.findTitle,
  advice = guestWords.findAdvice,
}: CodeEntryProps): JSX.Element {
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  useTitle(title);

  function find(event: Event): void {
    event.preventDefault();
    const code = cleanCode(typed);
    const found = codeProblem(code, CODE_LENGTH.join);
    setProblem(found);
    if (!found) location.assign(`/j/${code}`);
  }

  return (
    <Page>
      <Masthead advice={advice} title={title} />
      <form class="panel flex flex-col gap-3 p-4" onSubmit={find}>
        <label class="eyebrow text-quiet" for="code">
          {guestWords.codeLabel}
        </label>
        <input
          aria-describedby="problem"
          aria-invalid={problem !== null}
          autocapitalize="characters"
          autocomplete="off"
          class="rounded-control border-outline bg-raised min-h-16 w-full border px-3 text-center text-2xl font-bold tracking-widest uppercase"
          enterkeyhint="go"
          id="code"
          onInput={(event) => setTyped(event.currentTarget.value)}
          spellcheck={false}
          value={typed}
        />
        <p class="text-stop text-sm empty:hidden" id="problem" role="alert">
          {problem}
        </p>
        <Button look="main">{guestWords.findLine}</Button>
      </form>
    </Page>
  );
}
