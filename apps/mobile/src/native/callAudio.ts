export type CallTone = 'ringtone' | 'ringback';

/** The phone's audio mode and routing during a call. */
export interface CallAudio {
  /** Enters call mode and keeps capture running in the background. Call again when video starts. */
  start(hasVideo: boolean): Promise<void>;
  stop(): void;
  setSpeakerEnabled(isEnabled: boolean): void;
  /** Loops `tone`, replacing the current one. Null stops it. */
  setTone(tone: CallTone | null): void;
}
