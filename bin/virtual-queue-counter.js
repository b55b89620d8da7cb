#!/usr/bin/env node
import { existsSync } from 'node:fs';

const server = new URL('../dist/server/main.js', import.meta.url);

if (!existsSync(server)) {
  console.error('The server is not built yet. Run "npm run build" first.');
  process.exit(1);
}

await import(server.href);
