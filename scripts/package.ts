// Builds all that `npm pack` ships: the bundled server, the website and the back office.
import fs from 'node:fs';
import path from 'node:path';
import { build, type Metafile } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };
import { ROOT } from './programs';
import { buildStaleWebsites } from './websites';

const DIST = path.join(ROOT, 'apps/server/dist');
const PREAMBLE = `#!/usr/bin/env node
import { createRequire as makeRequire } from 'node:module';
const require = makeRequire(import.meta.url);`;

async function bundleServer(): Promise<void> {
  fs.rmSync(DIST, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: ['apps/server/src/cli/main.ts'],
    // As deep as the source, so that the same relative path finds the websites.
    outdir: path.join(DIST, 'cli'),
    bundle: true,
    // Each command loads only its own code, so a live site never loads the demo.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    // These hold native code or WebAssembly, so npm installs them.
    external: Object.keys(manifest.dependencies),
    // Split off as CommonJS, it would lose the named export that is imported on demand.
    alias: { '@zxcvbn-ts/language-common': '@zxcvbn-ts/language-common/dist/index.mjs' },
    banner: { js: PREAMBLE },
    metafile: true,
  });
  fs.writeFileSync(path.join(DIST, 'third-party-licences.txt'), licencesOf(metafile));
}

function licencesOf({ inputs }: Metafile): string {
  const folders = Object.keys(inputs).flatMap(
    (file) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(file)?.[0] ?? [],
  );
  const notices = [...new Set(folders)].flatMap((folder) =>
    fs
      .readdirSync(path.join(ROOT, folder))
      .filter((name) => /^(licen[cs]e|notice)/i.test(name))
      .map((name) => path.join(folder, name)),
  );
  return [...notices, 'apps/server/src/demo/pictures/noto-licence.txt']
    .map((file) => `=== ${file}\n\n${fs.readFileSync(path.join(ROOT, file), 'utf8')}`)
    .join('\n\n');
}

await Promise.all([bundleServer(), buildStaleWebsites()]);
