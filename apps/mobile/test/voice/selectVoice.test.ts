import type { DeviceVoice } from '../../src/native/speechOutput';
import { selectVoice } from '../../src/voice/selectVoice';

const ANY_VOICE = { offlineOnly: false };

function createVoice(language: string, overrides: Partial<DeviceVoice> = {}): DeviceVoice {
  return { id: language, language, requiresNetwork: false, isEnhanced: false, ...overrides };
}

it('matches a regional voice to its language', () => {
  expect(selectVoice([createVoice('en-US'), createVoice('es-MX')], 'es', ANY_VOICE)?.id).toBe(
    'es-MX'
  );
});

it('does not match a language whose code only shares a prefix', () => {
  expect(selectVoice([createVoice('fil-PH')], 'fi', ANY_VOICE)).toBeUndefined();
});

it('does not read Mandarin with a Cantonese voice', () => {
  expect(selectVoice([createVoice('zh-HK')], 'zh-Hans', ANY_VOICE)).toBeUndefined();
});

it('prefers an offline voice to an enhanced network voice', () => {
  const networkVoice = createVoice('es-ES', { requiresNetwork: true, isEnhanced: true });

  expect(selectVoice([networkVoice, createVoice('es-US')], 'es', ANY_VOICE)?.id).toBe('es-US');
});

it('excludes network voices when offlineOnly is set', () => {
  const networkVoice = createVoice('es-ES', { requiresNetwork: true });

  expect(selectVoice([networkVoice], 'es', { offlineOnly: true })).toBeUndefined();
});

it('excludes the novelty voices of iOS', () => {
  const bells = createVoice('en-US', { id: 'com.apple.speech.synthesis.voice.Bells' });

  expect(selectVoice([bells], 'en', ANY_VOICE)).toBeUndefined();
});
