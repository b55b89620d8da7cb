@import "tailwindcss";
@import "@vqc/ui/theme.css";

@layer base {
  html {
    @apply bg-ground font-copy text-ink tabular-nums slashed-zero antialiased;
    /* Without a service worker, an accidental pull to refresh would need the network. */
    overscroll-behavior-y: none;
    -webkit-tap-highlight-color: transparent;
  }

  body {
    @apply wrap-break-word min-h-dvh;
    background:
      linear-gradient(var(--grid) 1px, transparent 0) center top / 40px 40px,
      linear-gradient(90deg, var(--grid) 1px, transparent 0) center top / 40px 40px;
  }

  /* Digits in a heading fall back to the plain face, and must match the pixel one's weight. */
  h1,
  h2 {
    @apply font-semibold;
  }

  :focus-visible {
    @apply outline-2 outline-current outline-offset-2;
  }

  @page {
    margin: 12mm;
  }

  @media print {
    html,
    body {
      @apply min-h-0 bg-none bg-white;
      color-scheme: light;
    }
  }
}

@utility eyebrow {
  @apply text-xs uppercase tracking-widest;
}

@utility panel {
  @apply rounded-card border border-edge bg-card;
}
