import { writeFileSync } from 'node:fs';
import { encode } from 'uqr';

const WIDTH = 640;
const HEIGHT = 480;
const QR_SIDE = 360;
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];

export interface Camera {
  /** Holds a QR of this text in front of every device's camera, also one that is already open. */
  show(text: string): void;
  /** Takes the QR away. */
  clear(): void;
}

/** One 4:2:0 frame in the Y4M format, which Chromium plays in a loop. */
function video(modules: boolean[][]): Buffer {
  const brightness = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  const scale = Math.floor(QR_SIDE / modules.length);
  const [left, top] = [(WIDTH - QR_SIDE) / 2, (HEIGHT - QR_SIDE) / 2];
  for (let y = 0; y < QR_SIDE; y++) {
    for (let x = 0; x < QR_SIDE; x++) {
      const isDark = modules[Math.floor(y / scale)]?.[Math.floor(x / scale)];
      if (isDark) brightness[(top + y) * WIDTH + left + x] = BLACK;
    }
  }
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
    brightness,
    Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR),
  ]);
}

export function createCamera(file: string): Camera {
  writeFileSync(file, video([]));
  // Overwritten in place: Chromium keeps the file open and reads each frame from it afresh.
  const play = (modules: boolean[][]): void => writeFileSync(file, video(modules), { flag: 'r+' });
  return { show: (text) => play(encode(text, { border: 4 }).data), clear: () => play([]) };
}
