import { CODE_LENGTH } from '@vqc/models/limits';
import { cleanCode, codeProblem } from '@vqc/rules';
import type { Scanner } from '@vqc/stores/line/scanner';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, type TextInput, View } from 'react-native';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { parseTicketNumber } from '@/lib/ticket-number';

const blank = { number: '', lastFour: '', tried: false };

interface ManualEntryProps {
  scanner: Scanner;
}

export function ManualEntry({ scanner }: ManualEntryProps): ReactNode {
  const [form, setForm] = useState(blank);
  const lastFourInput = useRef<TextInput>(null);
  const number = parseTicketNumber(form.number);
  const lastFour = cleanCode(form.lastFour);
  const lastFourProblem = codeProblem(lastFour, CODE_LENGTH.lastFour);

  // What was typed stays until its ticket is recognised, so that a slip is quick to mend.
  useEffect(
    () =>
      scanner.subscribe(({ scan }) => {
        if (scan && 'number' in scan.shown && scan.answer[1]?.number) setForm(blank);
      }),
    [scanner],
  );

  /** A hardware scanner types a whole token into whichever field has the focus. */
  function takeScanned(): boolean {
    const scanned = [cleanCode(form.number), lastFour].find(
      ({ length }) => length >= CODE_LENGTH.token,
    );
    if (!scanned) return false;
    setForm(blank);
    scanner.getState().check({ token: scanned.slice(-CODE_LENGTH.token) });
    return true;
  }

  function submit(): void {
    if (takeScanned()) return;
    setForm({ ...form, tried: true });
    if (number === null || lastFourProblem) return;
    Keyboard.dismiss();
    scanner.getState().check({ number, lastFour });
  }

  return (
    <View role="group" aria-label="Enter a ticket by hand" className="gap-2">
      <View className="flex-row gap-2">
        <Field
          code
          label="Ticket number"
          className="flex-1"
          inputMode="numeric"
          returnKeyType="next"
          submitBehavior="submit"
          value={form.number}
          error={form.tried && number === null ? 'Use digits, like 42' : undefined}
          onChangeText={(typed) => setForm({ ...form, number: typed })}
          onSubmitEditing={() => takeScanned() || lastFourInput.current?.focus()}
        />
        <Field
          code
          ref={lastFourInput}
          label="Last four"
          className="flex-1"
          returnKeyType="go"
          value={form.lastFour}
          error={(form.tried && lastFourProblem) || undefined}
          onChangeText={(typed) => setForm({ ...form, lastFour: typed })}
          onSubmitEditing={submit}
        />
      </View>
      <Button label="Check ticket" icon="keyboard" onPress={submit} />
    </View>
  );
}
