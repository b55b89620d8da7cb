import { useEffect, useState } from 'react';
import type { Draft } from './draft';

/** A form's fields, whose edits outlast a reload: Safari on iOS reloads a page without asking. */
export function useDraft<Fields extends object>(name: string, initial: Fields): Draft<Fields> {
  const key = `vqc.draft.1:${name}`;
  const [unedited] = useState(initial);
  const [fields, setFields] = useState<Fields>(() => ({
    ...initial,
    ...JSON.parse(sessionStorage.getItem(key) ?? '{}'),
  }));
  useEffect(() => {
    const edits = Object.entries(fields).filter(
      ([field, value]) => value !== unedited[field as keyof Fields],
    );
    sessionStorage.setItem(key, JSON.stringify(Object.fromEntries(edits)));
    // Leaving the form runs this, and unloading the page does not.
    return () => sessionStorage.removeItem(key);
  }, [key, fields, unedited]);
  return [fields, setFields];
}
