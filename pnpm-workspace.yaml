packages:
  - apps/*
  - packages/*
  - e2e
  - bench

savePrefix: ""

overrides:
  # Newer releases break the iOS export through react-native-css.
  lightningcss: 1.30.1

onlyBuiltDependencies:
  - better-sqlite3
  - esbuild
