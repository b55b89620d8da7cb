// Writes the browser's fonts: Latin letters only and no ligatures, a tenth of the full files.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const range = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));
// `platform/fonts.web.ts` gives the browser the same ranges.
const parts = { '': `${range(0x20, 0x7e)}\u00a0·±−–—‘’“”…→`, '-accented': range(0xc0, 0x17f) };

const faces = {
  copy: ['jetbrains-mono', '400Regular/JetBrainsMono_400Regular.ttf'],
  strong: ['jetbrains-mono', '700Bold/JetBrainsMono_700Bold.ttf'],
  display: ['pixelify-sans', '500Medium/PixelifySans_500Medium.ttf'],
};

for (const [name, [family, file]] of Object.entries(faces)) {
  const source = `node_modules/@expo-google-fonts/${family}`;
  const font = await readFile(`${source}/${file}`);
  for (const [suffix, characters] of Object.entries(parts)) {
    const subset = await subsetFont(font, characters, {
      targetFormat: 'woff2',
      keepFeatures: [],
      noLayoutClosure: true,
      noHinting: true,
    });
    await writeFile(`assets/fonts/${name}${suffix}.woff2`, subset);
  }
  await copyFile(`${source}/LICENSE_FONT`, `assets/fonts/${family}-license.txt`);
}
