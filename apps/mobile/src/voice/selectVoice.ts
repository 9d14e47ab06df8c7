import type { DeviceVoice } from '../native/speechOutput';

/** Platforms list these languages under another code than the server does. */
const VOICE_LANGUAGE_CODES: Record<string, string> = { no: 'nb', tl: 'fil' };

function getLanguageCode(tag: string): string {
  const code = tag.toLowerCase().replace(/[-_].*/, '');
  return VOICE_LANGUAGE_CODES[code] ?? code;
}

function canSpeak(voice: DeviceVoice, lang: string): boolean {
  // iOS lists Cantonese as zh-HK.
  const voiceLang = voice.language === 'zh-HK' ? 'yue' : voice.language;
  return getLanguageCode(voiceLang) === getLanguageCode(lang);
}

/** Ranks offline voices first, then an exact regional match, then quality. */
function scoreVoice(voice: DeviceVoice, lang: string): number {
  const isExactMatch = voice.language.toLowerCase() === lang.toLowerCase();
  return (voice.requiresNetwork ? 0 : 4) + (isExactMatch ? 2 : 0) + (voice.isEnhanced ? 1 : 0);
}

/** iOS lists its sound-effect and legacy voices (Bells, Bubbles, Grandma) beside the natural ones. */
function isNoveltyVoice(voice: DeviceVoice): boolean {
  return /^com\.apple\.(speech\.synthesis|eloquence)\./.test(voice.id);
}

export function selectVoice(
  voices: readonly DeviceVoice[],
  lang: string,
  { offlineOnly }: { offlineOnly: boolean }
): DeviceVoice | undefined {
  return voices
    .filter(voice => canSpeak(voice, lang) && !isNoveltyVoice(voice))
    .filter(voice => !(offlineOnly && voice.requiresNetwork))
    .sort((first, second) => scoreVoice(second, lang) - scoreVoice(first, lang))[0];
}
