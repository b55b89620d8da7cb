import type { TicketStore } from '@vqc/stores/guest/ticket';
import type { TicketState } from '@vqc/stores/guest/ticket-state';
import { describeNoLine, joinNotices, lineFacts } from '@vqc/ui/join-wording';
import type { JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { Button } from '@/components/button';
import { Facts } from '@/components/facts';
import { Notice } from '@/components/notice';
import { Masthead, Page } from '@/components/page';
import { Unreachable } from '@/components/unreachable';
import { useTitle } from '@/hooks/use-title';
import { words } from '@/lib/language';
import { CodeEntry } from './code-entry';
import { PartySize } from './party-size';

interface JoinProps {
  code: string;
  store: TicketStore;
  state: TicketState;
}

export function Join({ code, store, state }: JoinProps): JSX.Element {
  const { line, offer, contact, busy } = state;
  const nowhere = state.codeUnknown && !offer;
  const [chosenSize, setChosenSize] = useState(1);
  useEffect(() => (nowhere ? undefined : store.watchLine()), [store, nowhere]);
  useTitle(line?.name ?? words.findTitle());

  if (nowhere) return <CodeEntry {...describeNoLine(words, state.problem)} tried={code} />;
  if (!line || offer) {
    if (contact === 'offline')
      return <Unreachable advice={words.offlineAdvice()} onRetry={store.wake} />;
    return (
      <Page>
        <Masthead title={words.finding()} />
      </Page>
    );
  }

  const { facts, footnote } = lineFacts(words, line, state.clockOffsetMs);
  const partySize = Math.min(chosenSize, line.maxPartySize);
  const joining = busy === 'joining';
  return (
    <Page>
      <Masthead label={words.lineAt()} title={line.name} />
      {joinNotices(words, state).map((notice) => (
        <Notice key={notice.icon} role="alert" {...notice} />
      ))}
      <div class="panel p-3">
        <Facts facts={facts} />
        <p class="text-quiet pt-1 text-center text-xs empty:hidden">{footnote}</p>
      </div>
      {line.accepting && line.maxPartySize > 1 && (
        <PartySize
          disabled={joining}
          max={line.maxPartySize}
          onChange={setChosenSize}
          size={partySize}
        />
      )}
      {!line.accepting && (
        <Button icon="reset" onClick={store.readLine}>
          {words.checkAgain()}
        </Button>
      )}
      {line.accepting && (
        <>
          <div class="sticky bottom-3">
            <Button busy={joining} icon="ticket" look="main" onClick={() => store.join(partySize)}>
              {joining ? words.joining() : words.join()}
            </Button>
          </div>
          <p class="text-quiet pt-1 text-center text-sm text-balance">{words.promise()}</p>
        </>
      )}
    </Page>
  );
}
