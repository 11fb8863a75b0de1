/** Synthesises the sound of an offer into assets/. Run with `npx tsx scripts/make-ring-sound.ts`. */
import { writeFile } from "node:fs/promises";

const SAMPLE_RATE = 8000;
/** Just under the time between two rings of a pocketed phone. iOS plays 30 s at most. */
const SECONDS = 14;
const PHRASE_SECONDS = 2;
/** A rising chord, twice: start in seconds and pitch in hertz, high enough to carry over an engine. */
const NOTES = [0, 0.6].flatMap((start) =>
  [880, 1109, 1319].map((hertz, index) => ({
    start: start + index * 0.15,
    hertz,
  })),
);

function chime(hertz: number, age: number): number {
  if (age < 0) return 0;
  const phase = 2 * Math.PI * hertz * age;
  const loudness = Math.min(1, age / 0.005) * Math.exp(-6 * age);
  return loudness * (Math.sin(phase) + 0.4 * Math.sin(2 * phase));
}

const phrase = Array.from({ length: PHRASE_SECONDS * SAMPLE_RATE }, (_, at) =>
  NOTES.reduce(
    (sum, { start, hertz }) => sum + chime(hertz, at / SAMPLE_RATE - start),
    0,
  ),
);
const scale = 32_000 / Math.max(...phrase.map(Math.abs));

function integer(value: number, bytes: 2 | 4): Buffer {
  const buffer = Buffer.alloc(bytes);
  buffer.writeIntLE(value, 0, bytes);
  return buffer;
}

function chunk(name: string, parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), integer(body.length, 4), body]);
}

const samples = Buffer.concat(
  phrase.map((level) => integer(Math.round(level * scale), 2)),
);

// Android takes the file's name as a resource's, which allows no hyphen.
await writeFile(
  new URL("../assets/offer_ring.wav", import.meta.url),
  chunk("RIFF", [
    Buffer.from("WAVE"),
    // PCM, one channel, samples and bytes a second, bytes and bits a sample.
    chunk("fmt ", [
      integer(1, 2),
      integer(1, 2),
      integer(SAMPLE_RATE, 4),
      integer(SAMPLE_RATE * 2, 4),
      integer(2, 2),
      integer(16, 2),
    ]),
    chunk("data", Array(SECONDS / PHRASE_SECONDS).fill(samples)),
  ]),
);
