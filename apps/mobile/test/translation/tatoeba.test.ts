import { extractPhrase, fetchExamples, getTatoebaCode } from '../../src/translation/tatoeba';
import { startTestApi } from '../support/api';

const ROUTE = 'GET /en/api_v0/search';
const query = { phrase: 'good morning', sourceLang: 'en', targetLang: 'es' };
const spanish = { id: 2, text: 'Buenos días.', lang: 'spa', correctness: 0 };
const english = {
  id: 1,
  text: 'Good morning.',
  lang: 'eng',
  correctness: 0,
  license: 'CC BY 2.0 FR',
  user: { username: 'author' },
  translations: [[spanish], []],
};

function startTatoeba(...results: object[]) {
  return startTestApi({ [ROUTE]: { body: { paging: null, results } } });
}

test('the phrase is searched in quotes with Tatoeba’s language codes', async () => {
  const tatoeba = await startTatoeba();
  await fetchExamples(tatoeba.url, query);
  expect(tatoeba.getRequests(ROUTE)[0]?.query).toMatchObject({
    from: 'eng',
    to: 'spa',
    query: '"good morning"',
  });
});

test('an example has its author, licence and page', async () => {
  const tatoeba = await startTatoeba(english);
  expect(await fetchExamples(tatoeba.url, query)).toEqual([
    {
      id: 1,
      text: 'Good morning.',
      translatedText: 'Buenos días.',
      author: 'author',
      license: 'CC BY 2.0 FR',
      url: `${tatoeba.url}/en/sentences/show/1`,
    },
  ]);
});

test.each([
  ['only an indirect translation', { translations: [[], [spanish]] }],
  ['an unapproved translation', { translations: [[{ ...spanish, correctness: -1 }], []] }],
  ['another language', { lang: 'fra' }],
])('a sentence with %s is omitted', async (_, fields) => {
  const tatoeba = await startTatoeba({ ...english, ...fields });
  expect(await fetchExamples(tatoeba.url, query)).toEqual([]);
});

test('a slow reply times out', async () => {
  const tatoeba = await startTestApi({ [ROUTE]: { failure: 'hang' } });
  await expect(fetchExamples(tatoeba.url, query)).rejects.toThrow('timeout');
});

test.each([
  [' "good" (morning)! ', 'good morning'],
  ['one two three four five', null],
  ['ana@example.org', null],
  ['room 204', null],
  ['?!', null],
])('the phrase of %j is %j', (text, expected) => {
  expect(extractPhrase(text)).toBe(expected);
});

test.each([
  ['de', 'deu'],
  ['zh-Hant', 'cmn'],
  ['fa', 'pes'],
  ['yue', 'yue'],
])('the code of %s is %s', (tag, expected) => {
  expect(getTatoebaCode(tag)).toBe(expected);
});
