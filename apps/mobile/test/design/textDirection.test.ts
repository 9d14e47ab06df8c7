import { getDirectionStyle } from '../../src/design/textDirection';

test.each([
  ['Arabic text', 'ar', 'مرحباً'],
  ['Arabic text that starts with a Latin name', 'ar', 'Madrid مدينة كبيرة'],
  ['an empty Hebrew field', 'he', ''],
  ['Arabic text tagged as English', 'en', '8 مرحباً'],
])('%s runs right to left', (_description, language, text) => {
  expect(getDirectionStyle(language, text)?.writingDirection).toBe('rtl');
});

test.each([
  ['English text tagged as Arabic', 'ar', 'See you at 8!'],
  ['English text that quotes an Arabic word', 'en', 'It means مرحباً'],
])('%s keeps the default direction', (_description, language, text) => {
  expect(getDirectionStyle(language, text)).toBeUndefined();
});
