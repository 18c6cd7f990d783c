// Synthesizes the sound of an emergency lead. Run `node dev/generate-sound.js` after changing it.
import { writeFile } from "node:fs/promises";

import { inRepo } from "./expo.js";

const SAMPLE_RATE = 22_050;
const DURATION_SECONDS = 2.4;
const PEAK = 0.9 * 2 ** 15;

// A rising chime, three times, at pitches that a phone's speaker carries over a shop's noise.
const NOTES = [0, 0.7, 1.4].flatMap((start) =>
  [988, 1319, 1976].map((frequency, index) => ({ frequency, start: start + index * 0.13 })),
);

function getAmplitude({ frequency, start }, time) {
  const elapsed = time - start;
  if (elapsed < 0) return 0;
  const phase = 2 * Math.PI * frequency * elapsed;
  const envelope = Math.min(1, elapsed / 0.005) * Math.exp(-7 * elapsed);
  return envelope * (Math.sin(phase) + 0.3 * Math.sin(2 * phase));
}

/** A WAVE file of 16-bit mono PCM. */
function encodeWave(samples) {
  const file = Buffer.alloc(44 + 2 * samples.length);
  file.write("RIFF");
  file.writeUInt32LE(file.length - 8, 4);
  file.write("WAVEfmt ", 8);
  file.writeUInt32LE(16, 16); // Chunk size.
  file.writeUInt16LE(1, 20); // PCM.
  file.writeUInt16LE(1, 22); // Channels.
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(2 * SAMPLE_RATE, 28); // Bytes a second.
  file.writeUInt16LE(2, 32); // Bytes a frame.
  file.writeUInt16LE(16, 34); // Bits a sample.
  file.write("data", 36);
  file.writeUInt32LE(2 * samples.length, 40);
  samples.forEach((sample, index) => file.writeInt16LE(sample, 44 + 2 * index));
  return file;
}

const amplitudes = Array.from({ length: SAMPLE_RATE * DURATION_SECONDS }, (_, index) =>
  NOTES.reduce((sum, note) => sum + getAmplitude(note, index / SAMPLE_RATE), 0),
);
const gain = PEAK / amplitudes.reduce((max, amplitude) => Math.max(max, Math.abs(amplitude)));
const samples = amplitudes.map((amplitude) => Math.round(amplitude * gain));
await writeFile(inRepo("mobile/assets/emergency-lead.wav"), encodeWave(samples));
