import { copyFile, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { build } from 'esbuild';
import { announce, root, run, whenStale } from './steps.js';

const web = path.join(root, 'dist/web');

// Their libraries would otherwise fetch these from a CDN.
const WASM_FILES = [
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'zxing-wasm/reader/zxing_reader.wasm',
];

async function buildServer() {
  const manifest = JSON.parse(await readFile(path.join(root, 'package.json')));
  await build({
    entryPoints: [path.join(root, 'server/src/cli/main.ts')],
    outfile: path.join(root, manifest.bin.cafeteria),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    banner: { js: '#!/usr/bin/env node' },
  });
}

async function compress(file) {
  const bytes = await readFile(file);
  const quality = file.endsWith('.wasm') ? 6 : 10;
  const [brotli, gzip] = await Promise.all([
    promisify(zlib.brotliCompress)(bytes, {
      params: { [zlib.constants.BROTLI_PARAM_QUALITY]: quality },
    }),
    promisify(zlib.gzip)(bytes, { level: 9 }),
  ]);
  await writeFile(`${file}.br`, brotli);
  await writeFile(`${file}.gz`, gzip);
}

async function buildWeb() {
  announce('Building the web app (about a minute, the first time)');
  await rm(web, { recursive: true, force: true });
  run('npx expo export --platform web --output-dir ../dist/web', {
    cwd: 'mobile',
  });
  const { resolve } = createRequire(path.join(root, 'mobile/package.json'));
  for (const file of WASM_FILES)
    await copyFile(resolve(file), path.join(web, path.basename(file)));
  const files = await readdir(web, { recursive: true });
  await Promise.all(
    files
      .filter(file => /\.(js|wasm|ttf)$/.test(file))
      .map(file => compress(path.join(web, file))),
  );
}

await buildServer();
await whenStale(
  {
    name: 'web',
    inputs: ['mobile', 'contract', 'package-lock.json', 'scripts/build.js'],
    output: 'dist/web/index.html',
  },
  buildWeb,
);
