import { AudioManager } from 'react-native-audio-api';

let isCallActive = false;

/** During a call WebRTC owns the session, and changing its mode would end echo cancellation. */
export function setCallActive(isActive: boolean): void {
  isCallActive = isActive;
  if (!isActive) return;
  // The library applies options only when they change, so this makes it restore them afterwards.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playAndRecord',
    iosMode: 'voiceChat',
    iosOptions: ['allowBluetoothHFP'],
  });
  // Otherwise every AudioContext reconfigures the session. `setAudioSessionOptions` reverts this.
  AudioManager.disableSessionManagement();
}

/**
 * Recording and playback share one iOS category, so that playback in a room or a call does not
 * close the microphone. It also plays with the Ring/Silent switch set to silent.
 */
export async function activateAudioSession(): Promise<void> {
  if (isCallActive) return;
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
    iosAllowHaptics: true,
  });
  await AudioManager.setAudioSessionActivity(true);
}
