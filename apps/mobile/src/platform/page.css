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
[role="tab"],
[role="radio"],
[role="switch"],
.tap-cover {
  touch-action: manipulation;
  -webkit-user-select: none;
  user-select: none;
}

.tap-cover {
  position: fixed;
  /* Above react-native-web's modals. */
  z-index: 10000;
  transform: translate(-50%, -50%);
}
