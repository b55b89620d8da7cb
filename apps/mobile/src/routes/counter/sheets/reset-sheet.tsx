import type { Result } from '@vqc/api';
import type { Attempt } from '@vqc/stores/counter/correction';
import { createLineActions } from '@vqc/stores/line/line-actions';
import { formatCount } from '@vqc/ui/format';
import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/banner';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Toggle } from '@/components/toggle';
import { useSilentDoors } from '@/hooks/use-silent-doors';
import { useOpenVenue, usePresses, useVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { showToast } from '@/lib/toast';
import { useCorrection } from '../hooks/use-correction';
import { Figures } from './figures';

interface ResetSheetProps {
  onClose: () => void;
}

export function ResetSheet({ onClose }: ResetSheetProps): ReactNode {
  const { id, venue } = useOpenVenue();
  const waiting = useVenue((current) => current.waiting);
  const [present, entries] = usePresses((state) => [state.present, state.entries] as const);
  const silentDoors = useSilentDoors();
  // The session that was on screen when asked, so that two doors resetting together end only it.
  const [sessionId] = useState(useVenue((current) => current.sessionId));
  const mayEndLine = useVenue(
    (current) =>
      current.role === 'admin' && (current.queueOpen || current.waiting + current.calledPeople > 0),
  );
  const [endsLine, setEndsLine] = useState(false);
  const [line] = useState(() => createLineActions(api, id));

  async function send(attempt: Attempt): Promise<Result<string>> {
    const [lineError] = endsLine ? await line.end() : [];
    if (lineError) return [lineError, null];
    const [error] = await api.reset({ id }, { ...attempt, sessionId });
    if (error && error.code !== 'session_ended') return [error, null];
    await venue.refresh();
    return [null, error ? 'Another door has just reset the counter' : 'Session saved to Analytics'];
  }

  const reset = useCorrection('The reset', send, (outcome) => {
    onClose();
    showToast(outcome, 'success');
  });

  const lineFate = endsLine
    ? 'Every ticket expires, and guests are told.'
    : 'Guests keep their places in line.';
  return (
    <ConfirmSheet
      danger
      title="Reset the counter?"
      message={`This saves the session and starts every door at 0. ${lineFate}`}
      confirmLabel="Reset to 0"
      progress={reset}
      onConfirm={reset.run}
      onClose={onClose}
    >
      <Figures
        of={{
          Inside: formatCount(present),
          Waiting: formatCount(waiting),
          Entries: formatCount(entries),
        }}
      />
      {(mayEndLine || endsLine) && (
        <Toggle
          label="End the line too"
          hint="For closing time. The queue closes."
          value={endsLine}
          onChange={setEndsLine}
        />
      )}
      {silentDoors.map(([deviceId, warning]) => (
        <Banner key={deviceId} tone="wait" message={warning} />
      ))}
    </ConfirmSheet>
  );
}
