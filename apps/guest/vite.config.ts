import tailwindcss from '@tailwindcss/vite';
import { defineConfig, type Plugin } from 'vite';

const BASE = '/guest/';
const WORKER = 'service-worker';

/** Tells the service worker which files to keep. Their hashes also make each release replace it. */
function listPageFiles(): Plugin {
  return {
    name: 'list-page-files',
    enforce: 'post',
    generateBundle(_, bundle) {
      const worker = bundle[`${WORKER}.js`];
      const files = Object.keys(bundle).filter((name) => name.startsWith('assets/page-'));
      if (worker?.type !== 'chunk') throw new Error('The service worker was not built');
      const addresses = JSON.stringify(files.map((name) => BASE + name));
      worker.code = worker.code.replaceAll('PAGE_FILES', addresses);
    },
  };
}

export default defineConfig({
  base: BASE,
  plugins: [tailwindcss(), listPageFiles()],
  resolve: { tsconfigPaths: true, extensions: ['.web.ts', '.ts', '.tsx', '.mjs', '.js'] },
  build: {
    outDir: '../../dist/guest',
    emptyOutDir: true,
    modulePreload: false,
    // As far back as cascade layers, which the styles need.
    target: ['chrome99', 'safari15.4', 'firefox97'],
    rolldownOptions: {
      input: { page: 'index.html', [WORKER]: `src/${WORKER}.ts` },
      output: {
        entryFileNames: ({ name }) => (name === WORKER ? '[name].js' : 'assets/[name]-[hash].js'),
      },
    },
  },
});
