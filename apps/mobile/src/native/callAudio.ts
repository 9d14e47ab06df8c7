export type CallTone = 'ringtone' | 'ringback';

/** The phone's audio mode and routing during a call. */
export interface CallAudio {
  /** Enters call mode and keeps capture running in the background. Call again when video starts. */
  start(hasVideo: boolean): Promise<void>;
  stop(): void;
  /** False plays through a headset if there is one, else through the earpiece. */
  setSpeakerEnabled(isEnabled: boolean): void;
  isHeadsetConnected(): Promise<boolean>;
  /** Calls `listener` when a headset becomes available during a call. */
  subscribeToHeadsetConnection(listener: () => void): () => void;
  /** Loops `tone`, replacing the current one. Null stops it. */
  setTone(tone: CallTone | null): void;
}
