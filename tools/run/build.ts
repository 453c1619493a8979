import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { globSync } from 'tinyglobby';
import { EXPO_ENV, run } from './commands';

const WEB_SOURCES = [
  'package-lock.json',
  'app/*.*',
  'app/{src,assets,public}/**',
  'packages/*/src/**',
  '!**/*.test.*',
];
const WEB_STAMP = 'dist/web/.sources';

function buildWeb(): void {
  const hash = createHash('sha256');
  for (const file of globSync(WEB_SOURCES).sort()) hash.update(file).update(readFileSync(file));
  const sources = hash.digest('hex');
  if (existsSync(WEB_STAMP) && readFileSync(WEB_STAMP, 'utf8') === sources) return;

  console.log('Building the app for the web. The first time takes about a minute.');
  run('npx expo export --platform web --output-dir ../dist/web', { cwd: 'app', env: EXPO_ENV });
  for (const file of globSync('dist/web/**/*.{js,html,ttf}'))
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  writeFileSync(WEB_STAMP, sources);
}

buildWeb();
await build({
  entryPoints: { server: 'server/src/main.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: ['better-sqlite3', 'pg-native'],
  // The CommonJS packages in the bundle call require for Node's own modules.
  banner: {
    js: "#!/usr/bin/env node\nconst require = process.getBuiltinModule('module').createRequire(import.meta.url);",
  },
});
