// Runs after the native export. A phone with two copies of the styling runtime has its classes in
// one and its components in the other, and only a device would show that. metro.config.js prevents it.
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';

const STYLE_STORE = /\/react-native-css\/.*\/native-internal\/style-collection\.\w+$/;

for (const platform of ['ios', 'android']) {
  const folder = `dist/_expo/static/js/${platform}`;
  const map = (await readdir(folder)).find((file) => file.endsWith('.map'));
  const { sources } = JSON.parse(await readFile(`${folder}/${map}`, 'utf8'));
  const copies = sources.filter((source) => STYLE_STORE.test(source));
  assert.equal(
    copies.length,
    1,
    `The ${platform} bundle must hold one styling runtime, and holds ${copies.length}:\n${copies.join('\n')}`,
  );
}
