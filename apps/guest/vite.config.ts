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

/** The API client sends JSON by XMLHttpRequest. These parts of axios are a seventh of the page. */
const UNUSED_AXIOS = /\/axios\/lib\/\w+\/(fetch|formDataToJSON|HttpStatusCode|CancelToken)\.js$/;

function trimAxios(): Plugin {
  return {
    name: 'trim-axios',
    load: (id) =>
      UNUSED_AXIOS.test(id) ? 'export default null; export const getFetch = () => null;' : null,
  };
}

export default defineConfig({
  base: BASE,
  plugins: [tailwindcss(), trimAxios(), listPageFiles()],
  resolve: { tsconfigPaths: true },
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
