import type { Plugin } from 'vite';

/** What they lack, and the build cannot rewrite for them. */
const TOO_NEW = {
  js: /\.(at|findLast|findLastIndex|toSorted|toReversed|toSpliced|hasOwn|groupBy|withResolvers|showModal|requestSubmit|canParse)\(|structuredClone|AbortSignal\.|BroadcastChannel|\(\?<[=!]/,
  css: /@layer|@container|\d(cq[whib]|[sl]v[hw])|[^-\w](rotate|scale|translate):|:has\(|oklch\(/,
};

/** Holds the pages to iOS 15.0 and Chrome 90. */
export function oldestBrowsers(): Plugin {
  return {
    name: 'oldest-browsers',
    enforce: 'post',
    config: () => ({
      build: { target: ['chrome90', 'safari15', 'firefox90'] },
      css: {
        postcss: {
          // They ignore every rule in a cascade layer. Tailwind writes its layers in order.
          plugins: [
            {
              postcssPlugin: 'unwrap-layers',
              AtRule: { layer: (layer) => void layer.replaceWith(layer.nodes ?? []) },
            },
          ],
        },
      },
    }),
    generateBundle(_, bundle) {
      for (const [name, file] of Object.entries(bundle)) {
        const [found] =
          (file.type === 'chunk' && TOO_NEW.js.exec(file.code)) ||
          (file.type === 'asset' && name.endsWith('.css') && TOO_NEW.css.exec(`${file.source}`)) ||
          [];
        if (found) this.error(`${name} uses ${found}, which iOS 15.0 or Chrome 90 lacks`);
      }
    },
  };
}
