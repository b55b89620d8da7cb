// npm runs this to build a tarball or a git dependency. pnpm runs it after every install, also the
// one that the build itself starts, where there is nothing to do.
if (!process.env.npm_config_user_agent?.startsWith('pnpm/')) await import('./build.js');
