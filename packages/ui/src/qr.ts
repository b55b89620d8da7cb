import { correction, generate } from 'lean-qr/nano';

/** At one bit a pixel, a module is then one byte wide. */
const MODULE_PIXELS = 8;
const MARGIN = 4;
const BLACK = 0;
const WHITE = 0xffffff;
const HEADER_BYTES = 62;
const INFO_BYTES = 40;
const ONE_PLANE_ONE_BIT = 0x10001;

/**
 * A QR with its four-module margin, as the address of a two-colour BMP. An image takes no colours
 * from a style sheet or a forced dark mode as an SVG does, and is not lost in the background as a
 * canvas can be. Show it with `image-rendering: pixelated`.
 */
export function qrPicture(value: string): string {
  const code = generate(value, { minCorrectionLevel: correction.M });
  const size = code.size + 2 * MARGIN;
  const places = Array.from({ length: size }, (_, index) => index - MARGIN);
  const side = size * MODULE_PIXELS;
  // Rows run from the bottom up, each padded to four bytes.
  const pixels = places
    .map((y) => places.map((x) => (code.get(x, y) ? '\0' : '\xff')).join(''))
    .reverse()
    .map((row) => row.padEnd(Math.ceil(size / 4) * 4).repeat(MODULE_PIXELS))
    .join('');
  const file = [HEADER_BYTES + pixels.length, 0, HEADER_BYTES];
  const info = [INFO_BYTES, side, side, ONE_PLANE_ONE_BIT, 0, 0, 0, 0, 0, 0];
  const header = new Uint8Array(Uint32Array.of(...file, ...info, BLACK, WHITE).buffer);
  return `data:image/bmp;base64,${btoa(`BM${String.fromCharCode(...header)}${pixels}`)}`;
}
