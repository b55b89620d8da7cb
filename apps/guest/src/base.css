/* Tailwind's own reset is a kilobyte, nearly all of it for elements that these pages lack. */
* {
  box-sizing: border-box;
  margin: 0;
  border: 0 solid;
  padding: 0;
  list-style: none;
}

html {
  @apply bg-ground font-copy text-ink antialiased;
  background-image:
    linear-gradient(var(--grid) 1px, transparent 0),
    linear-gradient(90deg, var(--grid) 1px, transparent 0);
  background-position: center top;
  background-size: 40px 40px;
  font-variant-numeric: tabular-nums slashed-zero;
  line-height: 1.5;
  overflow-wrap: break-word;
  /* Without a service worker, an accidental pull to refresh would need the network. */
  overscroll-behavior-y: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}

/* The height that shows beside a phone's bars, which 100vh exceeds. */
html,
body,
#page {
  height: 100%;
}

button,
input,
select {
  background: none;
  color: inherit;
  font: inherit;
}

img {
  display: block;
}

/* Digits in a heading fall back to the plain face, and must match the pixel one's weight. */
h1,
h2 {
  font-size: inherit;
  font-weight: 600;
}

:focus-visible {
  outline: 2px solid;
  outline-offset: 2px;
}
