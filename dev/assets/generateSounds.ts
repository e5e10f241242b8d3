// Writes mobile/assets/sounds. Paths are relative to the repository root.
import { writeFileSync } from 'node:fs';

import { encodeWav, synthesizeSamples, type Note, type Overtone } from './synthesis';

const RINGTONE_SECONDS = 2;
const EVENT_SOUND_SECONDS = 0.9;

function createHarmonics(amplitudes: number[]): Overtone[] {
  return amplitudes.map((amplitude, index) => ({ frequencyRatio: index + 1, amplitude }));
}

// Small speakers are loudest from 1 to 4 kHz, so the timbres put their energy there.
const REED = createHarmonics([0.2, 0.9, -1, -0.8, -0.7, 0.5, -0.3]);
const SQUARE = createHarmonics([1, 0, 0.2]);
const CHIME = createHarmonics([1, 0.25, 0.15]);
const METAL: Overtone[] = [
  { frequencyRatio: 1, amplitude: 1 },
  { frequencyRatio: 1.51, amplitude: 0.25 },
  { frequencyRatio: 2.32, amplitude: 0.1 },
];

/** Two short blasts and a long one. */
const horn = [
  { startSeconds: 0, durationSeconds: 0.24 },
  { startSeconds: 0.34, durationSeconds: 0.24 },
  { startSeconds: 0.68, durationSeconds: 1 },
].map((timing): Note => ({ ...timing, frequencyHz: 560, timbre: REED }));

/** Two rings of a clapper that alternates between two gongs. */
const bell = [0, 0.9].flatMap((ringStartSeconds) =>
  Array.from({ length: 16 }, (_, strikeIndex): Note => ({
    startSeconds: ringStartSeconds + strikeIndex * 0.048,
    durationSeconds: 0.053,
    frequencyHz: strikeIndex % 2 === 0 ? 2093 : 2489,
    decayPerSecond: 9,
    timbre: METAL,
  })),
);

/** Four rising sweeps. */
const siren = [0, 0.5, 1, 1.5].map((startSeconds): Note => ({
  startSeconds,
  durationSeconds: 0.44,
  frequencyHz: 1050,
  endFrequencyHz: 2400,
  timbre: SQUARE,
}));

/** Plays the frequencies in order and holds the last one to the end of the sound. */
function createMelody(frequenciesHz: number[], stepSeconds: number, timbre: Overtone[]): Note[] {
  return frequenciesHz.map((frequencyHz, index) => {
    const startSeconds = index * stepSeconds;
    const isLast = index === frequenciesHz.length - 1;
    const durationSeconds = isLast ? EVENT_SOUND_SECONDS - startSeconds : stepSeconds;
    return { startSeconds, durationSeconds, frequencyHz, decayPerSecond: 4, timbre };
  });
}

function writeSound(name: string, notes: Note[], durationSeconds: number): void {
  const wav = encodeWav(synthesizeSamples(notes, durationSeconds));
  writeFileSync(`mobile/assets/sounds/${name}.wav`, wav);
}

writeSound('horn', horn, RINGTONE_SECONDS);
writeSound('bell', bell, RINGTONE_SECONDS);
writeSound('siren', siren, RINGTONE_SECONDS);
writeSound('win', createMelody([1047, 1319, 1568, 2093], 0.11, CHIME), EVENT_SOUND_SECONDS);
writeSound('cancellation', createMelody([622, 440], 0.28, REED), EVENT_SOUND_SECONDS);
writeSound('online', createMelody([1175, 1760], 0.2, CHIME), EVENT_SOUND_SECONDS);
writeSound('requests', createMelody([1568, 1245, 1568, 1245], 0.16, SQUARE), EVENT_SOUND_SECONDS);
writeSound('offline', createMelody([1760, 1397, 1175], 0.2, CHIME), EVENT_SOUND_SECONDS);
