/** The server's links name the browser app, under /app. A phone has the same screens at its root. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.replace(/^(https?:\/\/[^/]+)?\/app(?:\/|$)/, '/');
}
