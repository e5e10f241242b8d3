/** Phone speakers reproduce little above 8 kHz, the Nyquist frequency of this rate. */
const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
/** -1 dBFS, which leaves headroom for the phone's resampler. */
const PEAK_SAMPLE_VALUE = 0.89 * 32_767;
/** Every note fades in and out, so neither a note nor the loop point clicks. */
const FADE_SECONDS = 0.005;

export interface Overtone {
  frequencyRatio: number;
  amplitude: number;
}

export interface Note {
  startSeconds: number;
  durationSeconds: number;
  frequencyHz: number;
  /** The frequency at the end of a linear sweep. */
  endFrequencyHz?: number;
  /** The rate of exponential decay. */
  decayPerSecond?: number;
  timbre: Overtone[];
}

function getNoteSample(note: Note, timeSeconds: number): number {
  const { durationSeconds, frequencyHz, endFrequencyHz = frequencyHz, decayPerSecond = 0 } = note;
  const elapsedSeconds = timeSeconds - note.startSeconds;
  if (elapsedSeconds < 0 || elapsedSeconds >= durationSeconds) return 0;

  const sweepHzPerSecond = (endFrequencyHz - frequencyHz) / durationSeconds;
  const phase =
    2 * Math.PI * elapsedSeconds * (frequencyHz + (sweepHzPerSecond * elapsedSeconds) / 2);
  const fade = Math.min(
    1,
    elapsedSeconds / FADE_SECONDS,
    (durationSeconds - elapsedSeconds) / FADE_SECONDS,
  );
  const waveform = note.timbre.reduce(
    (sum, { frequencyRatio, amplitude }) => sum + amplitude * Math.sin(frequencyRatio * phase),
    0,
  );
  return fade * Math.exp(-decayPerSecond * elapsedSeconds) * waveform;
}

/** Returns the mix of `notes`, normalised to a peak of 1. */
export function synthesizeSamples(notes: Note[], durationSeconds: number): number[] {
  const samples = Array.from({ length: Math.round(durationSeconds * SAMPLE_RATE_HZ) }, (_, index) =>
    notes.reduce((sum, note) => sum + getNoteSample(note, index / SAMPLE_RATE_HZ), 0),
  );
  const peak = Math.max(...samples.map(Math.abs));
  return samples.map((sample) => sample / peak);
}

/** Encodes mono 16-bit PCM, which has no encoder padding and is valid as an iOS notification sound. */
export function encodeWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size.
  wav.writeUInt16LE(1, 20); // PCM.
  wav.writeUInt16LE(1, 22); // Channel count.
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    const offset = WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE;
    wav.writeInt16LE(Math.round(sample * PEAK_SAMPLE_VALUE), offset);
  });
  return wav;
}
