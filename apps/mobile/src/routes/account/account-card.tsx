import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Card, Divider } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { LinkRow } from '@/components/link-row';
import { Prose } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { account, venueHub } from '@/lib/stores';
import { showToast } from '@/lib/toast';
import { UnsentPresses } from './unsent-presses';

const PRESSES_WAIT =
  'Unsent presses stay on this device, and count only once you sign in here again.';

const questions = {
  here: {
    title: 'Sign out?',
    message: undefined,
    confirmLabel: 'Sign out anyway',
    pendingFate: PRESSES_WAIT,
  },
  everywhere: {
    title: 'Sign out everywhere?',
    message:
      'Every phone and browser with your account is signed out, this one too. Use it for a lost phone.',
    confirmLabel: 'Sign out everywhere',
    pendingFate: PRESSES_WAIT,
  },
  delete: {
    title: 'Delete your account?',
    message:
      'You leave every venue. A venue with no other member is deleted, with its history. This cannot be undone.',
    confirmLabel: 'Delete my account',
    pendingFate: undefined,
  },
};

type Question = keyof typeof questions;

export function AccountCard(): ReactNode {
  const email = useStore(account, ({ user }) => user?.email);
  const [asked, setAsked] = useState<{ question: Question; pending: number } | null>(null);
  const leave = useAction((question: Question) =>
    question === 'delete' ? account.deleteAccount() : account.signOutEverywhere(),
  );

  function ask(question: Question): void {
    const { pending } = venueHub().getState();
    leave.clearError();
    if (question === 'here' && pending === 0) account.signOut();
    else setAsked({ question, pending });
  }

  async function confirm(question: Question): Promise<void> {
    if (question === 'here') return account.signOut();
    const done = await leave.run(question);
    if (done && question === 'delete') showToast('Your account is deleted', 'success');
  }

  return (
    <Card label="Account">
      <Prose>{email}</Prose>
      <Divider />
      <LinkRow icon="leave" label="Sign out" onPress={() => ask('here')} />
      <LinkRow icon="lock" label="Sign out everywhere" onPress={() => ask('everywhere')} />
      <LinkRow icon="trash" label="Delete my account" onPress={() => ask('delete')} />
      {asked && (
        <ConfirmSheet
          danger
          title={questions[asked.question].title}
          message={questions[asked.question].message}
          confirmLabel={questions[asked.question].confirmLabel}
          progress={leave}
          onConfirm={() => confirm(asked.question)}
          onClose={() => setAsked(null)}
        >
          <UnsentPresses count={asked.pending} fate={questions[asked.question].pendingFate} />
        </ConfirmSheet>
      )}
    </Card>
  );
}
