/* Inline, since the rem below does not reach a size that a phone reads from a variable. */
@import "tailwindcss/theme.css" layer(theme) theme(inline);
@import "tailwindcss/preflight.css" layer(base);
@import "tailwindcss/utilities.css" source(".");
@import "nativewind/theme";
@import "@vqc/ui/theme.css";

/* Phones would take 1rem as 14 points. A browser keeps its reader's own size. */
@media native {
  :root {
    font-size: 16px;
  }
}
