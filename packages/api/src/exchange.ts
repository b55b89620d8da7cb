import type { Method } from '@vqc/models/routes';

export interface HttpRequest {
  method: Method;
  url: string;
  headers: Record<string, string>;
  /** JSON. */
  body?: string;
  signal: AbortSignal;
}

export interface HttpReply {
  status: number;
  header: (name: string) => unknown;
  text: string;
}

/** Sends one request. It rejects only when no answer came, whatever the status. */
export type Exchange = (request: HttpRequest) => Promise<HttpReply>;
