/** Helpers for the microphone's chunks: base64 of mono, signed 16-bit little-endian PCM. */

const SILENCE_DECIBELS = -55;
const LOUD_SPEECH_DECIBELS = -15;

/** Returns the loudness of `audio` from 0 (silence) to 1 (loud speech). */
export function measureLevel(audio: string): number {
  const bytes = atob(audio);
  let sumOfSquares = 0;
  for (let offset = 0; offset < bytes.length; offset += 2) {
    const unsignedSample = bytes.charCodeAt(offset) | (bytes.charCodeAt(offset + 1) << 8);
    const sample = ((unsignedSample << 16) >> 16) / 0x8000;
    sumOfSquares += sample * sample;
  }
  if (sumOfSquares === 0) return 0;
  const decibels = 10 * Math.log10(sumOfSquares / (bytes.length / 2));
  const level = (decibels - SILENCE_DECIBELS) / (LOUD_SPEECH_DECIBELS - SILENCE_DECIBELS);
  return Math.min(1, Math.max(0, level));
}

/** Returns silence with the duration of `audio`. */
export function replaceWithSilence(audio: string): string {
  return btoa('\0'.repeat(atob(audio).length));
}
