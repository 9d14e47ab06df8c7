import { DeviceEventEmitter } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

/** Output categories, as react-native-audio-api reports them. */
const HEADSET_CATEGORIES = [
  // iOS: the raw values of AVAudioSession.Port.
  'Headphones',
  'BluetoothHFP',
  'BluetoothA2DPOutput',
  'BluetoothLE',
  'USBAudio',
  'CarAudio',
  // Android: a name, or the number of the AudioDeviceInfo type.
  'Wired Headset',
  'Wired Headphones',
  'Bluetooth SCO',
  'Bluetooth A2DP',
  'Other (11)', // TYPE_USB_DEVICE
  'Other (22)', // TYPE_USB_HEADSET
  'Other (23)', // TYPE_HEARING_AID
  'Other (26)', // TYPE_BLE_HEADSET
];

/** iOS lists only the current route, so the result is false there while the speaker is forced. */
export async function isHeadsetConnected(): Promise<boolean> {
  const { availableOutputs } = await AudioManager.getDevicesInfo();
  return availableOutputs.some(({ category }) => HEADSET_CATEGORIES.includes(category));
}

export function subscribeToHeadsetConnection(listener: () => void): () => void {
  let wasConnected = false;

  // Both events also follow a change of route, such as the user turning the speaker on.
  async function handleDeviceChange(): Promise<void> {
    const isConnected = await isHeadsetConnected();
    if (isConnected && !wasConnected) listener();
    wasConnected = isConnected;
  }

  const subscriptions = [
    // Emitted on iOS only.
    AudioManager.addSystemEventListener('routeChange', handleDeviceChange),
    // Emitted on Android only, by react-native-incall-manager during a call.
    DeviceEventEmitter.addListener('onAudioDeviceChanged', handleDeviceChange),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}
