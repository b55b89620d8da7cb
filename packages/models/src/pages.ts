import type { Board, LineFigures } from './queue';

/** What the server writes into a guest page's HTML. Null stands for an unknown code or key. */
export type PageData =
  | { page: 'join'; line: LineFigures | null }
  | { page: 'poster'; poster: { name: string; joinCode: string; joinUrl: string } | null }
  | { page: 'board'; board: Board | null };
