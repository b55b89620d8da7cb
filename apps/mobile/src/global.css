@import "tailwindcss/theme.css" layer(theme);
@import "tailwindcss/preflight.css" layer(base);
@import "tailwindcss/utilities.css" source(".");
@import "nativewind/theme";
@import "@vqc/ui/theme.css";
