import type { JSX } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';

/** In ems, for a monospaced face. */
const CHARACTER_WIDTH = 0.62;
const LINE_HEIGHT = 1.3;

interface FittedListProps {
  label: string;
  items: string[];
  /** In ems of the board. */
  largest: number;
}

function fittingSize(items: string[], { width, height }: DOMRectReadOnly): number {
  const itemWidth = (Math.max(...items.map((item) => item.length)) + 2) * CHARACTER_WIDTH;
  const sizes = items.map((_, index) => {
    const columns = index + 1;
    const rows = Math.ceil(items.length / columns);
    return Math.min(width / (columns * itemWidth - CHARACTER_WIDTH), height / (rows * LINE_HEIGHT));
  });
  return Math.max(...sizes);
}

/** Sets from one item to hundreds as large as will fit, whatever the shape of the screen. */
export function FittedList({ label, items, largest }: FittedListProps): JSX.Element {
  const list = useRef<HTMLUListElement>(null);
  const [room, setRoom] = useState(new DOMRectReadOnly());
  // Measured, since container units came only with iOS 16 and Chrome 105.
  useLayoutEffect(() => {
    const observer = new ResizeObserver(([entry]) => entry && setRoom(entry.contentRect));
    if (list.current) observer.observe(list.current);
    return () => observer.disconnect();
  }, []);

  return (
    <div class="relative grow">
      <ul
        aria-label={label}
        class="font-strong absolute inset-0 flex flex-wrap content-center justify-center gap-x-[2ch] leading-tight font-bold"
        dir="ltr"
        ref={list}
        style={{ fontSize: `min(${largest}em, ${fittingSize(items, room)}px)` }}
        translate={false}
      >
        {items.map((item) => (
          <li key={item}>{item}</li>
        ))}
      </ul>
    </div>
  );
}
