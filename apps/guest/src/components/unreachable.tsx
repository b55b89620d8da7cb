import type { JSX } from 'preact';
import { words } from '@/lib/language';
import { Button } from './button';
import { Masthead, Page } from './page';

interface UnreachableProps {
  advice?: string;
  onRetry: () => void;
}

export function Unreachable({ advice, onRetry }: UnreachableProps): JSX.Element {
  return (
    <Page>
      <Masthead advice={advice} title={words.offline()} />
      <Button icon="reset" onClick={onRetry}>
        {words.tryAgain()}
      </Button>
    </Page>
  );
}
