import axios from 'axios';
import { iso6393To1 } from 'iso-639-3/iso6393-to-1.js';
import { z } from 'zod';

const TIMEOUT_MS = 4000;
const MAX_PHRASE_WORDS = 4;
const MAX_PHRASE_LENGTH = 40;
const MAX_EXAMPLES = 3;
const UNAPPROVED = -1;
const QUERY_OPERATORS = /[\\()|\-!@~"&/^$=?*<%]/g;
/** Text with digits, an address or several lines is personal rather than vocabulary. */
const NOT_VOCABULARY = /[\d@\n]|:\/\//;

/** Tatoeba uses ISO 639-3, with an individual language in place of these macrolanguages. */
const TATOEBA_CODES: Record<string, string> = {
  ...Object.fromEntries(Object.entries(iso6393To1).map(([alpha3, alpha2]) => [alpha2, alpha3])),
  fa: 'pes',
  fil: 'tgl',
  hmn: 'mww',
  kok: 'gom',
  ku: 'kmr',
  lv: 'lvs',
  ms: 'zsm',
  ne: 'npi',
  no: 'nob',
  sw: 'swh',
  zh: 'cmn',
};

const sentenceSchema = z.object({
  id: z.number(),
  text: z.string(),
  lang: z.string().nullable(),
  correctness: z.number(),
});

const responseSchema = z.object({
  results: z.array(
    sentenceSchema.extend({
      license: z.string().nullish(),
      user: z.object({ username: z.string().nullish() }).nullish(),
      // The direct translations, then translations of translations, which drift in meaning.
      translations: z.array(z.array(sentenceSchema)),
    })
  ),
});

interface ExampleQuery {
  phrase: string;
  sourceLang: string;
  targetLang: string;
}

interface Example {
  id: number;
  text: string;
  translatedText: string;
  author?: string;
  license?: string;
  url: string;
}

/** Returns the phrase to look up, or null when `text` is not a word or a short phrase. */
export function extractPhrase(text: string): string | null {
  const words = text.replace(QUERY_OPERATORS, ' ').trim().split(/\s+/);
  const phrase = words.join(' ');
  const isShort = words.length <= MAX_PHRASE_WORDS && phrase.length <= MAX_PHRASE_LENGTH;
  return phrase !== '' && isShort && !NOT_VOCABULARY.test(text.trim()) ? phrase : null;
}

export function getTatoebaCode(languageTag: string): string {
  const [language = languageTag] = languageTag.split('-');
  return TATOEBA_CODES[language] ?? language;
}

/** Uses a bare axios call: the API client would send the access token to a third party. */
export async function fetchExamples(
  baseUrl: string,
  { phrase, sourceLang, targetLang }: ExampleQuery,
  signal?: AbortSignal
): Promise<Example[]> {
  const from = getTatoebaCode(sourceLang);
  const to = getTatoebaCode(targetLang);
  const response = await axios.get(`${baseUrl}/en/api_v0/search`, {
    params: { from, to, query: `"${phrase}"`, trans_link: 'direct' },
    timeout: TIMEOUT_MS,
    signal,
  });

  const examples = responseSchema.parse(response.data).results.flatMap(sentence => {
    const [directTranslations = []] = sentence.translations;
    const translation = directTranslations.find(
      ({ lang, correctness }) => lang === to && correctness !== UNAPPROVED
    );
    // Tatoeba ignores a language code that it does not know and returns other languages.
    if (sentence.lang !== from || sentence.correctness === UNAPPROVED || !translation) {
      return [];
    }
    return {
      id: sentence.id,
      text: sentence.text,
      translatedText: translation.text,
      author: sentence.user?.username ?? undefined,
      license: sentence.license ?? undefined,
      url: `${baseUrl}/en/sentences/show/${sentence.id}`,
    };
  });
  return examples.slice(0, MAX_EXAMPLES);
}
