export interface DeviceVoice {
  id: string;
  /** BCP 47 tag. */
  language: string;
  /** The voice sends its text to the vendor's server. */
  requiresNetwork: boolean;
  isEnhanced: boolean;
}

/** `speak` and `playWav` resolve when the audio ends or `signal` aborts. */
export interface SpeechOutput {
  getVoices(): Promise<DeviceVoice[]>;
  speak(text: string, voice: DeviceVoice, signal: AbortSignal): Promise<void>;
  playWav(wav: ArrayBuffer, signal: AbortSignal): Promise<void>;
}
