import { mark } from '@vqc/ui/mark';
import type { JSX } from 'preact';

interface MarkProps {
  size: string;
}

export function Mark({ size }: MarkProps): JSX.Element {
  return (
    <svg aria-hidden="true" class={size} shape-rendering="crispEdges" viewBox={mark.viewBox}>
      <path class="fill-action print:fill-black" d={mark.doorway} />
      <path class="fill-live print:fill-black" d={mark.line} />
    </svg>
  );
}
