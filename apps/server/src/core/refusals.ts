import { PLAN_LIMIT_MESSAGES, type PlanLimit } from '@vqc/rules';

/** An answer of "no" that the caller is meant to see. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export function badInput(field: string, message: string): Refusal {
  return new Refusal(400, 'bad_input', message, field);
}

export function signInRequired(): Refusal {
  return new Refusal(401, 'bad_token', 'Sign in again');
}

export function notFound(what: string): Refusal {
  return new Refusal(404, 'not_found', `${what} not found`);
}

export function refused(code: string, message: string): Refusal {
  return new Refusal(409, code, message);
}

export function planLimit(limit: PlanLimit): Refusal {
  return new Refusal(403, 'plan_limit', PLAN_LIMIT_MESSAGES[limit]);
}

/** What to answer for any error. Failures that are not the code's own are worth a retry. */
export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof TypeError || error instanceof RangeError || error instanceof SyntaxError) {
    return new Refusal(500, 'server_error', 'Something went wrong on the server');
  }
  return new Refusal(503, 'unavailable', 'The server cannot save just now. Try again.');
}
