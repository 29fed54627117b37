// Adds to Vite's build what the server needs to serve it.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

const APP = join(__dirname, '..');
const DIST = join(APP, 'dist');
const COMPRESSIBLE = /\.(js|html|svg|webmanifest)$/;

/** A file of its own, since it must not wait for the app, and no inline script is allowed. */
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
  await writeFile(page, (await readFile(page, 'utf8')).replace('</body>', `${script}</body>`));
}

async function buildServiceWorker(): Promise<void> {
  const { manifestEntries } = await getManifest({
    globDirectory: DIST,
    globPatterns: ['**/*.{js,html,woff2,svg,webmanifest}'],
    modifyURLPrefix: { '': '/' },
    // These are named by their content, so the browser's own copy can be trusted.
    dontCacheBustURLsMatching: /^\/assets\//,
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

async function finishWebsite(): Promise<void> {
  await addSplashScript();
  await buildServiceWorker();
  const files = await readdir(DIST, { recursive: true });
  await Promise.all(
    files.filter((file) => COMPRESSIBLE.test(file)).map((file) => compress(join(DIST, file))),
  );
}

void finishWebsite();
