const dark = {
  ground: '#120b1e',
  grid: '#1c122d',
  card: '#1a102a',
  raised: '#1e1330',
  chosen: '#38264f',
  edge: '#3b2953',
  outline: '#80679c',
  scrim: '#05020ac0',
  ink: '#e8dff5',
  quiet: '#bfa8d6',
  'on-fill': '#120b1e',
  action: '#ff2e97',
  'action-soft': '#2e0f2b',
  live: '#00d9ff',
  'live-soft': '#0f2438',
  admit: '#3ddc84',
  'admit-soft': '#132a29',
  wait: '#ffbe2e',
  'wait-soft': '#32241f',
  stop: '#ff5233',
  'stop-soft': '#32121c',
};

export type ColorName = keyof typeof dark;
export type Palette = Record<ColorName, string>;

const light: Palette = {
  ground: '#f6ebff',
  grid: '#eddff9',
  card: '#fdf7ff',
  raised: '#f2ddff',
  chosen: '#e4cbf7',
  edge: '#d5bfe4',
  outline: '#8a6fa3',
  scrim: '#2a184099',
  ink: '#2a1840',
  quiet: '#5b4276',
  'on-fill': '#ffffff',
  action: '#bd0068',
  'action-soft': '#fde0f0',
  live: '#00657a',
  'live-soft': '#dcf1f8',
  admit: '#096a36',
  'admit-soft': '#dbf3e3',
  wait: '#7d4e00',
  'wait-soft': '#fdeec9',
  stop: '#b71c04',
  'stop-soft': '#ffe3dc',
};

/** Every colour of the product. Classes get them through `palette-plugin.ts`, drawings from here. */
export const palettes: Record<'dark' | 'light', Palette> = { dark, light };
