import { AudioManager } from 'react-native-audio-api';

/**
 * Recording and playback share one iOS category, so that playback in a room or a call does not
 * close the microphone. It also plays with the Ring/Silent switch set to silent.
 */
export async function activateAudioSession(): Promise<void> {
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
    iosAllowHaptics: true,
  });
  await AudioManager.setAudioSessionActivity(true);
}
