// Draws the app's icons and splash image from the mark and the palette.
import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { mark } from '@vqc/ui/mark';
import { type Palette, palettes } from '@vqc/ui/palette';

interface Picture {
  side: number;
  /** The share of the side that the mark takes. Masks may cut whatever lies outside a circle. */
  share: number;
  colors: Pick<Palette, 'action' | 'live'>;
  background?: string;
}

const { dark, light } = palettes;
const onGround = { colors: dark, background: dark.ground };
const white = { action: '#fff', live: '#fff' };

const pictures: Record<string, Picture> = {
  'assets/images/icon.png': { side: 1024, share: 0.625, ...onGround },
  'assets/images/adaptive-icon.png': { side: 1024, share: 0.47, colors: dark },
  'assets/images/monochrome-icon.png': { side: 1024, share: 0.47, colors: white },
  'assets/images/notification-icon.png': { side: 96, share: 1, colors: white },
  'assets/images/splash-dark.png': { side: 512, share: 0.75, colors: dark },
  'assets/images/splash-light.png': { side: 512, share: 0.75, colors: light },
  'public/icon-192.png': { side: 192, share: 0.6, ...onGround },
  'public/icon-512.png': { side: 512, share: 0.6, ...onGround },
};

for (const [file, { side, share, colors, background }] of Object.entries(pictures)) {
  // A whole number of pixels to each of the mark's 16 squares keeps its edges sharp.
  const size = Math.round((side * share) / 16) * 16;
  const inset = (side - size) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}">
    <svg x="${inset}" y="${inset}" width="${size}" height="${size}" viewBox="${mark.viewBox}">
      <path d="${mark.doorway}" fill="${colors.action}"/><path d="${mark.line}" fill="${colors.live}"/>
    </svg>
  </svg>`;
  writeFileSync(file, new Resvg(svg, { background }).render().asPng());
}
