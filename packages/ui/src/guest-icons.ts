/** Each path is stroked, never filled, with these attributes. */
export const iconStroke = {
  viewBox: '0 0 24 24',
  fill: 'none',
  strokeWidth: 2,
  strokeLinecap: 'square',
  strokeLinejoin: 'miter',
} as const;

export const octagon = 'M8 3h8l5 5v8l-5 5H8l-5-5V8z';

/** The guest pages load these alone. */
export const guestIconPaths = {
  bell: 'M4 17h16l-2-3V8l-4-4h-4L6 8v6zM10 21h4',
  calendar: 'M4 5h16v15H4zM4 10h16M8 3v2M16 3v2M8 14h1',
  call: 'M3 9h5l9-5v16l-9-5H3zM7 15v5M21 10v4',
  camera: 'M3 7h4l2-3h6l2 3h4v13H3zM9 10h6v6H9z',
  check: 'M5 13l4 4L19 7',
  clock: `${octagon}M12 8v5h4`,
  door: 'M6 21V3h12v18M3 21h18M14 12v1',
  globe: `${octagon}M3 12h18M12 3L9 8v8l3 5 3-5V8z`,
  info: `${octagon}M12 12v4M12 8v.01`,
  leave: 'M10 4H4v16h6M10 12h9M16 8l4 4-4 4',
  lock: 'M5 11h14v10H5zM8 11V6l2-2h4l2 2v5M12 15v2',
  minus: 'M5 12h14',
  offline: 'M4 20v-2M9 20v-5M14 20v-1M19 14V4M3 4l17 17',
  pause: 'M8 5v14M16 5v14',
  plus: 'M5 12h14M12 5v14',
  print: 'M7 8V3h10v5M7 17H3V8h18v9h-4M7 13h10v8H7z',
  queue: 'M4 6h1M10 6h10M4 12h1M10 12h10M4 18h1M10 18h6',
  reset: 'M20 15l-5 5H9l-5-5V9l5-5h6l4 4M20 4v5h-5',
  share: 'M12 15V5M8 8l4-4 4 4M5 13v7h14v-7',
  ticket: 'M3 6h18v4l-2 2 2 2v4H3v-4l2-2-2-2zM14 10v.01M14 14v.01',
  warning: 'M12 4l9 16H3zM12 11v2M12 17v.01',
} as const;

export type GuestIconName = keyof typeof guestIconPaths;
