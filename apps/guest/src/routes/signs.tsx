import type { PageData } from '@vqc/models';
import type { JSX } from 'preact';
import { BoardRoute } from './board/route';
import { DisplayRoute } from './display/route';
import { PosterRoute } from './poster/route';
import '@/signs.css';

/** The pages that hang at the venue. */
export function signFor(data: PageData, key: string): () => JSX.Element {
  if (data.page === 'board') return () => <BoardRoute boardKey={key} sent={data.board} />;
  if (data.page === 'poster') return () => <PosterRoute poster={data.poster} />;
  return () => <DisplayRoute code={key} />;
}
