export interface ApiOptions {
  /** The server's address, without a trailing slash. */
  baseUrl: () => string;
  token: () => string | null;
  /** Told of a 401, with the token that was refused: a newer sign-in may have replaced it. */
  onUnauthorized?: (token: string) => void;
  /** For runtimes without a global WebSocket. */
  WebSocket?: new (
    url: string,
  ) => WebSocket;
}
