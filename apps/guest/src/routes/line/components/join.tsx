import type { TicketStore } from '@vqc/stores/guest/ticket';
import type { TicketState } from '@vqc/stores/guest/ticket-state';
import { guestWords, joinNotices, lineFacts } from '@vqc/ui/ticket-wording';
import type { JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { Button } from '@/components/button';
import { Facts } from '@/components/facts';
import { Notice } from '@/components/notice';
import { Masthead, Page } from '@/components/page';
import { Unreachable } from '@/components/unreachable';
import { useTitle } from '@/hooks/use-title';
import { CodeEntry } from './code-entry';
import { PartySize } from './party-size';

interface JoinProps {
  store: TicketStore;
  state: TicketState;
}

export function Join({ store, state }: JoinProps): JSX.Element {
  const { line, codeUnknown, contact, busy } = state;
  const [chosenSize, setChosenSize] = useState(1);
  useEffect(() => (codeUnknown ? undefined : store.watchLine()), [store, codeUnknown]);
  useTitle(line?.name ?? guestWords.findTitle);

  if (codeUnknown) {
    return <CodeEntry advice={guestWords.unknownAdvice} title={guestWords.unknownTitle} />;
  }
  if (!line && contact === 'offline') {
    return <Unreachable advice={guestWords.offlineAdvice} onRetry={store.wake} />;
  }
  if (!line) {
    return (
      <Page>
        <Masthead title={guestWords.finding} />
      </Page>
    );
  }

  const partySize = Math.min(chosenSize, line.maxPartySize);
  const joining = busy === 'joining';
  return (
    <Page>
      <Masthead label={guestWords.lineAt} title={line.name} />
      {joinNotices(state).map((notice) => (
        <Notice key={notice.title} role="alert" {...notice} />
      ))}
      <div class="panel overflow-hidden">
        <Facts facts={lineFacts(line)} />
      </div>
      {line.accepting && line.maxPartySize > 1 && (
        <PartySize max={line.maxPartySize} onChange={setChosenSize} size={partySize} />
      )}
      {!line.accepting && (
        <Button icon="reset" onClick={store.readLine}>
          {guestWords.checkAgain}
        </Button>
      )}
      {line.accepting && (
        <>
          <div class="sticky bottom-3">
            <Button busy={joining} icon="ticket" look="main" onClick={() => store.join(partySize)}>
              {joining ? guestWords.joining : guestWords.join}
            </Button>
          </div>
          <p class="text-quiet px-2 pt-1 text-center text-sm text-balance">{guestWords.promise}</p>
        </>
      )}
    </Page>
  );
}
