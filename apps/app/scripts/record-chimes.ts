import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CHIMES, NOTE } from '../src/platform/chime-notes';

const SAMPLES_A_SECOND = 16_000;

/** The sound that the website makes for itself, for phones, which play files. */
function samplesOf(notes: number[]): Int16Array {
  const seconds = (notes.length - 1) * NOTE.gapSeconds + NOTE.ringSeconds;
  return Int16Array.from({ length: Math.round(seconds * SAMPLES_A_SECOND) }, (_, sample) => {
    const level = notes.reduce((total, hertz, at) => {
      const time = sample / SAMPLES_A_SECOND - at * NOTE.gapSeconds;
      const fade = (NOTE.quietest / NOTE.loudest) ** (time / NOTE.ringSeconds);
      return time < 0 ? total : total + NOTE.loudest * fade * Math.sin(2 * Math.PI * hertz * time);
    }, 0);
    return level * 0x7fff;
  });
}

/** Mono, 16-bit PCM. */
function asWav({ buffer, byteLength }: Int16Array): Buffer {
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(header.length - 8 + byteLength, 4);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLES_A_SECOND, 24);
  header.writeUInt32LE(SAMPLES_A_SECOND * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.writeUInt32LE(byteLength, 40);
  return Buffer.concat([header, Buffer.from(buffer)]);
}

for (const [name, notes] of Object.entries(CHIMES)) {
  writeFileSync(join(__dirname, `../assets/chime-${name}.wav`), asWav(samplesOf(notes)));
}
