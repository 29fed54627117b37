import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

const APP = join(__dirname, '..');
const icon = readFileSync(join(APP, 'public/icon.svg'), 'utf8');

/** Android crops an adaptive icon to its middle two thirds, over a ground of its own. */
const cupAlone = icon
  .replace(/<rect id="ground"[^>]*>/, '')
  .replace('0 0 512 512', '-96 -96 704 704');
const rounded = icon.replace('id="ground"', 'rx="128"');

const PICTURES: [file: string, svg: string, size: number][] = [
  ['assets/icon.png', icon, 1024],
  ['assets/adaptive-icon.png', cupAlone, 1024],
  ['assets/splash.png', rounded, 576],
  ['public/icon-192.png', icon, 192],
  ['public/icon-512.png', icon, 512],
];

mkdirSync(join(APP, 'assets'), { recursive: true });
for (const [file, svg, size] of PICTURES) {
  void sharp(Buffer.from(svg), { density: 144 })
    .resize(size)
    .png({ palette: true })
    .toFile(join(APP, file));
}
