import type { Ticket } from './queue';

/** A way to reach a locked phone. `register` gives its address, or null when there is none. */
export interface PushGateway {
  register: () => Promise<string | null>;
  onMessage: (listener: () => void) => void;
}

export interface AlertAccess {
  notifications: 'granted' | 'denied' | 'unasked' | 'unavailable';
  /** A browser plays no sound until the page has been tapped. */
  sound: boolean;
}

export interface Reminder {
  delayMs: number;
  /** The guest asked for it, at the time to look again. Otherwise it says that the turn is near. */
  chosen: boolean;
}

/** How a device gets its guest's attention. */
export interface TicketAlerts {
  access: () => Promise<AlertAccess>;
  /** Called within the tap on "Join line", to do what only a tap allows. */
  prepare: () => Promise<void>;
  /** Called within the tap on "Turn on alerts". */
  ask: () => Promise<void>;
  /** Sound, vibration and, if allowed, a notification of how the ticket stands at `now`. */
  raise: (ticket: Ticket, now: number) => Promise<void>;
  /** Takes the ticket's notification down. */
  withdraw: (ticket: Ticket) => Promise<void>;
  /** Replaces the ticket's reminder, or cancels it given null. Browsers cannot schedule one. */
  remind?: (ticket: Ticket, reminder: Reminder | null) => Promise<void>;
  /** A browser's stand-in for that. `at` is on the device's clock. */
  addToCalendar?: (ticket: Ticket, at: number, link?: string) => void;
}

/** How a screen hears from the server: `offline` from an unanswered call until it is heard again. */
export type Contact = 'streaming' | 'polling' | 'offline';
