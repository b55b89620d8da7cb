import type { Board, LineFigures } from './queue';

export type Poster = Pick<Board, 'name' | 'joinCode' | 'joinUrl'>;

/** What the server writes into a guest page's HTML. Null stands for an unknown code or key. */
export type PageData =
  | { page: 'find' }
  | { page: 'display' }
  | { page: 'join'; line: LineFigures | null }
  | { page: 'poster'; poster: Poster | null }
  | { page: 'board'; board: Board | null };
