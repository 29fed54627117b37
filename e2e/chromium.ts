import fs from 'node:fs';
import path from 'node:path';

const WHOLE_BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];
/** It draws no window around each page, which saves a quarter of a test's time. */
const SHELL = 'chromium-headless-shell';
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** `CHROMIUM_PATH`, or else the first Chromium or Chrome that is installed. */
export function findChromium({ whole = false }: { whole?: boolean } = {}): string | undefined {
  const names = whole ? WHOLE_BROWSERS : [SHELL, ...WHOLE_BROWSERS];
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const installed = [
    ...names.flatMap((name) => folders.map((folder) => path.join(folder, name))),
    MAC_CHROME,
  ];
  return process.env.CHROMIUM_PATH || installed.find((file) => fs.existsSync(file));
}
