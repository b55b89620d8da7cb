@import "tailwindcss/theme.css" theme(inline);
@import "@vqc/ui/theme.css";
@import "./base.css";
@import "tailwindcss/utilities.css" source(none);
@source "../index.html";
@source "./components";
@source "./routes/line";

.plain-headings {
  --font-display: var(--font-copy);
}

/* Joined scripts come apart in a monospaced or widely spaced face. */
:lang(ar),
:lang(hi) {
  --font-copy: system-ui;
  letter-spacing: 0;
}

/* Only a browser that cannot run the page is still showing this by then. */
.after-a-while {
  animation: hidden 4s;
}

@keyframes hidden {
  from,
  to {
    opacity: 0;
  }
}

@utility eyebrow {
  @apply text-xs uppercase;
  letter-spacing: 0.1em;
}

@utility panel {
  @apply rounded-card border border-edge bg-card;
}
