import { type Dispatch, type SetStateAction, useState } from 'react';

export type Draft<Fields> = [Fields, Dispatch<SetStateAction<Fields>>];

/** A form's fields. Only a browser can be reloaded under them. */
export function useDraft<Fields extends object>(_name: string, initial: Fields): Draft<Fields> {
  return useState(initial);
}
