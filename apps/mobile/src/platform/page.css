html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background: var(--ground);
  font-variant-ligatures: none;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid var(--live);
  outline-offset: 2px;
}

/* Quick taps on a button must never zoom the page or select its label. */
button,
[role="button"],
[role="tab"] {
  touch-action: manipulation;
  user-select: none;
}
