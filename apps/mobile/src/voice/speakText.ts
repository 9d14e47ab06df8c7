import type { SpeechOutput } from '../native/speechOutput';
import { synthesizeSpeech } from '../protocol/sdk.gen';
import { selectVoice } from './selectVoice';

interface SpeakOptions {
  text: string;
  lang: string;
  /** Excludes device voices that send the text to their vendor. */
  offlineOnly: boolean;
  signal: AbortSignal;
}

/** Returns false when the device has no suitable voice, or its speech engine fails. */
async function speakOnDevice(
  output: SpeechOutput,
  { text, lang, offlineOnly, signal }: SpeakOptions
): Promise<boolean> {
  try {
    const voice = selectVoice(await output.getVoices(), lang, { offlineOnly });
    if (voice) await output.speak(text, voice, signal);
    return voice !== undefined;
  } catch {
    return false;
  }
}

/** Uses the device's own voice for `lang` if it can, and otherwise audio from the server. */
export async function speakText(output: SpeechOutput, options: SpeakOptions): Promise<void> {
  if (await speakOnDevice(output, options)) return;
  const { text, lang, signal } = options;
  const { data } = await synthesizeSpeech({
    body: { text, lang },
    responseType: 'arraybuffer',
    signal,
  });
  // The generated type assumes the default `responseType`.
  await output.playWav(data as unknown as ArrayBuffer, signal);
}
