/* For the pages that hang at the venue. A guest's phone never loads it. */
@import "tailwindcss/theme.css" theme(inline);
@import "tailwindcss/utilities.css" source(none);
@reference "./styles.css";
@source "./components";
@source "./routes";

@page {
  margin: 12mm;
}

/* Everything on the poster is sized in hundredths of its width, and it is 138 of them high. */
.poster {
  --spacing: min(6.48px, (100vw - 32px) / 100);
}

@media print {
  html,
  body,
  #page {
    height: auto;
    background: #fff;
    color-scheme: light;
  }

  .poster {
    --spacing: 1.8mm;
  }
}

@media print and (orientation: landscape) {
  .poster {
    --spacing: 1.3mm;
  }
}
