import { execFileSync } from 'node:child_process';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

const APP = join(__dirname, '..');
const DIST = join(APP, 'dist');
const COMPRESSIBLE = /\.(js|html|svg|webmanifest)$/;

function exportApp(): void {
  const expo = createRequire(__filename).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web'], {
    cwd: APP,
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
}

/** A file of its own, since the content security policy allows no inline script. */
async function addSplashScript(): Promise<void> {
  const { metafile } = await build({
    entryPoints: [join(APP, 'src/splash/main.ts')],
    absWorkingDir: DIST,
    outdir: 'assets',
    entryNames: 'splash-[hash]',
    bundle: true,
    minify: true,
    metafile: true,
  });
  const script = `<script src="/${Object.keys(metafile.outputs)[0]}" async></script>`;
  const page = join(DIST, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('<script ', `${script}<script `));
}

async function buildServiceWorker(): Promise<void> {
  const { manifestEntries } = await getManifest({
    globDirectory: DIST,
    globPatterns: ['**/*.{js,html,woff2,svg,webmanifest,wav,mp3}'],
    modifyURLPrefix: { '': '/' },
    // These are named by their content, so the browser's own copy can be trusted.
    dontCacheBustURLsMatching: /^\/(_expo\/static|assets)\//,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  await build({
    entryPoints: [join(APP, 'src/service-worker/main.ts')],
    outfile: join(DIST, 'service-worker.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: {
      RELEASE_FILES: JSON.stringify(manifestEntries),
      'process.env.NODE_ENV': '"production"',
    },
  });
}

async function compress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

async function buildWebsite(): Promise<void> {
  exportApp();
  await rm(join(DIST, 'metadata.json'));
  await addSplashScript();
  await buildServiceWorker();
  const files = await readdir(DIST, { recursive: true });
  await Promise.all(
    files.filter((file) => COMPRESSIBLE.test(file)).map((file) => compress(join(DIST, file))),
  );
}

void buildWebsite();
