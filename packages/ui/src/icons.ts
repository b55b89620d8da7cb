import { guestIconPaths, octagon } from './guest-icons';

export { iconStroke } from './guest-icons';

export const iconPaths = {
  ...guestIconPaths,
  back: 'M14 5l-7 7 7 7',
  chart: 'M3 4v16h18M8 16v-4M13 16V6M18 16V9',
  copy: 'M9 9h11v11H9zM5 15H4V4h11v1',
  counter: `${octagon}M12 9v6M9 12h6`,
  cross: 'M6 6l12 12M18 6L6 18',
  down: 'M5 9l7 7 7-7',
  download: 'M12 4v10M8 11l4 4 4-4M4 16v4h16v-4',
  edit: 'M4 20v-4L16 4l4 4L8 20zM14 7l3 3',
  forward: 'M10 5l7 7-7 7',
  keyboard: 'M2 6h20v13H2zM6 10h.01M10 10h.01M14 10h.01M18 10h.01M8 15h8',
  mail: 'M3 5h18v14H3zM4 7l8 6 8-6',
  plan: 'M7 4h10l4 6-9 10-9-10zM4 10h16',
  qr: 'M4 4h6v6H4zM14 4h6v6h-6zM4 14h6v6H4zM14 14h2v2M20 14v.01M14 20h.01M18 20h2v-2',
  scan: 'M4 8V4h4M16 4h4v4M20 16v4h-4M8 20H4v-4M7 12h10',
  screen: 'M3 4h18v12H3zM12 16v4M8 20h8',
  search: 'M8 4h5l4 4v5l-4 4H8l-4-4V8zM16 16l4 4',
  settings: 'M3 7h3M12 7h9M6 4h6v6H6zM3 17h9M18 17h3M12 14h6v6h-6z',
  staff: 'M6 4h6v6H6zM3 20v-3l3-3h6l3 3v3M16 4h2v6h-2M19 15l2 2v3',
  torch: 'M7 3h10v4l-2 4v10H9V11L7 7zM7 7h10M12 14v1',
  trash: 'M4 7h16M9 7V3h6v4M6 7v14h12V7M10 11v6M14 11v6',
  undo: 'M8 5L4 9l4 4M5 9h12l3 3v4l-3 3h-7',
  up: 'M5 15l7-7 7 7',
  venue: 'M4 21V9l8-6 8 6v12zM10 21v-7h4v7',
} as const;

export type IconName = keyof typeof iconPaths;
