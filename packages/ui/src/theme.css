@plugin "./palette-plugin.ts";

@theme {
  /* Only the palette, and black and white for QR codes. */
  --color-*: initial;
  --color-black: #000;
  --color-white: #fff;

  --font-display: "Pixelify Sans", ui-monospace, monospace;
  --font-copy: "JetBrains Mono", ui-monospace, Menlo, Consolas, monospace;
  /* A family of its own, because phones pick a bundled font by name and not by weight. */
  --font-strong: "JetBrains Mono Bold", ui-monospace, Menlo, Consolas, monospace;

  /* In pixels, so that a large text setting grows the text and not the gaps around it. */
  --spacing: 4px;
  --radius-control: 14px;
  --radius-card: 20px;
  --radius-sheet: 28px;
}
