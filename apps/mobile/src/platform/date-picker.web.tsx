import { type ReactNode, useState } from 'react';
import type { DatePickerProps } from './date-picker';

/** The browser's own date field, since the native picker draws nothing here. */
export function DatePicker({ label, day, latest, onChange }: DatePickerProps): ReactNode {
  // Typing 2027 passes through the year 0002, which stays in the field and goes no further.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  return (
    <input
      type="date"
      required
      aria-label={label}
      min="2000-01-01"
      max={latest}
      value={unfinished ?? day}
      onChange={({ target }) => {
        setUnfinished(target.validity.valid ? null : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setUnfinished(null)}
      className="rounded-control border-outline bg-raised font-strong text-ink min-h-12 w-full min-w-0 border px-2 text-base"
    />
  );
}
