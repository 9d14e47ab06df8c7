import type { LanguageView } from '../protocol/types.gen';
import { foldText } from './foldText';
import type { LanguageCapability } from './useLanguages';

type LanguageSection = 'recent' | 'all' | 'textOnly';

type LanguageListItem =
  | { type: 'heading'; section: LanguageSection }
  | { type: 'language'; section: LanguageSection; language: LanguageView };

interface LanguageListOptions {
  query: string;
  recentCodes: string[];
  /** Languages without it move to a section of their own. */
  preferredCapability?: LanguageCapability;
}

function createSection(section: LanguageSection, languages: LanguageView[]): LanguageListItem[] {
  const rows = languages.map(language => ({ type: 'language' as const, section, language }));
  return rows.length === 0 ? [] : [{ type: 'heading', section }, ...rows];
}

/** Matches the code or any part of a name; names that start with `query` come first. */
function searchLanguages(languages: LanguageView[], query: string): LanguageView[] {
  const getNames = ({ name, nativeName }: LanguageView) => [name, nativeName].map(foldText);
  const prefixMatches = languages.filter(
    language =>
      language.code.toLowerCase() === query ||
      getNames(language).some(name => name.startsWith(query))
  );
  const otherMatches = languages.filter(language =>
    getNames(language).some(name => name.includes(query))
  );
  return [...new Set([...prefixMatches, ...otherMatches])];
}

export function buildLanguageList(
  languages: LanguageView[],
  { query, recentCodes, preferredCapability }: LanguageListOptions
): LanguageListItem[] {
  const foldedQuery = foldText(query.trim());
  if (foldedQuery !== '') {
    const matches = searchLanguages(languages, foldedQuery);
    return matches.map(language => ({ type: 'language', section: 'all', language }));
  }
  const isPreferred = (language: LanguageView) =>
    preferredCapability === undefined || language[preferredCapability];
  const recentLanguages = recentCodes.flatMap(code => languages.filter(item => item.code === code));
  return [
    ...createSection('recent', recentLanguages),
    ...createSection('all', languages.filter(isPreferred)),
    ...createSection(
      'textOnly',
      languages.filter(language => !isPreferred(language))
    ),
  ];
}
