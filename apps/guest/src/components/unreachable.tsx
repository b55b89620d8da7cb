import type { JSX } from 'preact';
import { Button } from './button';
import { Masthead, Page } from './page';

interface UnreachableProps {
  advice: string;
  onRetry: () => void;
}

export function Unreachable({ advice, onRetry }: UnreachableProps): JSX.Element {
  return (
    <Page>
      <Masthead advice={advice} title="No connection" />
      <Button icon="reset" onClick={onRetry}>
        Try again
      </Button>
    </Page>
  );
}
