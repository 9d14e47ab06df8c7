import { AudioManager } from 'react-native-audio-api';

import { activateAudioSession } from '../../src/native/phone/audioSession';
import { phoneCallAudio } from '../../src/native/phone/callAudio';

jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    disableSessionManagement: jest.fn(),
    setAudioSessionActivity: jest.fn(),
    setAudioSessionOptions: jest.fn(),
  },
}));

afterEach(() => {
  phoneCallAudio.stop();
  jest.clearAllMocks();
});

test('playback during a call cannot reconfigure the audio session', async () => {
  await phoneCallAudio.start(false);
  await activateAudioSession();

  // Setting options switches the library's session management on again.
  const optionsOrder = jest.mocked(AudioManager.setAudioSessionOptions).mock.invocationCallOrder;
  const [disableOrder] = jest.mocked(AudioManager.disableSessionManagement).mock
    .invocationCallOrder;
  expect(disableOrder).toBeGreaterThan(Math.max(...optionsOrder));
});

test('playback after a call changes the session back to the loudspeaker', async () => {
  await phoneCallAudio.start(false);
  phoneCallAudio.stop();
  await activateAudioSession();

  expect(jest.mocked(AudioManager.setAudioSessionOptions).mock.calls).toMatchObject([
    [{ iosMode: 'voiceChat' }],
    [{ iosMode: 'default', iosOptions: expect.arrayContaining(['defaultToSpeaker']) }],
  ]);
});
