import { DeviceEventEmitter } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import { isHeadsetConnected, subscribeToHeadsetConnection } from '../../src/native/phone/headset';

jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    getDevicesInfo: jest.fn(),
    addSystemEventListener: () => ({ remove: () => {} }),
  },
}));

const ANDROID_BUILT_IN_OUTPUTS = ['Built-in Earpiece', 'Built-in Speaker', 'Other (18)'];

function setOutputs(categories: string[]): void {
  jest.mocked(AudioManager.getDevicesInfo).mockResolvedValue({
    availableInputs: [],
    availableOutputs: categories.map(category => ({ id: category, name: category, category })),
    currentInputs: [],
    currentOutputs: [],
  });
}

async function emitDeviceChange(categories: string[]): Promise<void> {
  setOutputs(categories);
  DeviceEventEmitter.emit('onAudioDeviceChanged');
  await new Promise(setImmediate);
}

test.each([
  { outputs: ['Speaker'], expected: false },
  { outputs: ['BluetoothA2DPOutput'], expected: true },
  { outputs: ANDROID_BUILT_IN_OUTPUTS, expected: false },
  { outputs: [...ANDROID_BUILT_IN_OUTPUTS, 'Bluetooth SCO'], expected: true },
])('the outputs $outputs include a headset: $expected', async ({ outputs, expected }) => {
  setOutputs(outputs);

  expect(await isHeadsetConnected()).toBe(expected);
});

test('a headset is reported once, however often the route changes', async () => {
  const listener = jest.fn();
  const unsubscribe = subscribeToHeadsetConnection(listener);

  await emitDeviceChange(ANDROID_BUILT_IN_OUTPUTS);
  await emitDeviceChange([...ANDROID_BUILT_IN_OUTPUTS, 'Wired Headset']);
  await emitDeviceChange([...ANDROID_BUILT_IN_OUTPUTS, 'Wired Headset']);

  unsubscribe();
  expect(listener).toHaveBeenCalledTimes(1);
});
