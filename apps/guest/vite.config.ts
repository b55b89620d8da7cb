import tailwindcss from '@tailwindcss/vite';
import { defineConfig } from 'vite';
import { languages } from './build/languages.ts';
import { oldestBrowsers } from './build/oldest-browsers.ts';

const BASE = '/guest/';
const WORKER = 'service-worker';

export default defineConfig({
  base: BASE,
  plugins: [tailwindcss(), oldestBrowsers(), languages(BASE)],
  resolve: { tsconfigPaths: true, extensions: ['.web.ts', '.ts', '.tsx', '.mjs', '.js'] },
  build: {
    outDir: '../../dist/guest',
    emptyOutDir: true,
    modulePreload: false,
    rolldownOptions: {
      input: { page: 'index.html', [WORKER]: `src/${WORKER}.ts` },
      output: {
        entryFileNames: ({ name }) => (name === WORKER ? '[name].js' : 'assets/[name]-[hash].js'),
      },
    },
  },
});
