import { createHash } from 'node:crypto';
import { CODE_ALPHABET, cleanCode, codeProblem } from '@vqc/rules';
import { customAlphabet } from 'nanoid';
import { Refusal } from './refusals';

export const randomCode: (length: number) => string = customAlphabet(CODE_ALPHABET);

export function hashOf(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

/** A code as it is stored. One that could not exist is a 404 that says why. */
export function readCode(typed: string, length: number): string {
  const code = cleanCode(typed);
  const problem = codeProblem(code, length);
  if (problem) throw new Refusal(404, 'not_found', problem);
  return code;
}
