// Stands in for style sheets: classes become styles only in a real build.
