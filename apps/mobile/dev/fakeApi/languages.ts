import type { LanguageView } from '../../src/protocol/types.gen';

export function createLanguage(
  fields: Pick<LanguageView, 'code' | 'name' | 'nativeName'> & Partial<LanguageView>
): LanguageView {
  return {
    direction: 'ltr',
    experimental: false,
    textSource: true,
    textTarget: true,
    speechIn: false,
    speechOut: true,
    camera: true,
    awaitingApproval: false,
    ...fields,
  };
}

export const languages = [
  createLanguage({ code: 'ar', name: 'Arabic', nativeName: 'العربية', direction: 'rtl' }),
  createLanguage({ code: 'en', name: 'English', nativeName: 'English', speechIn: true }),
  createLanguage({ code: 'fr', name: 'French', nativeName: 'Français' }),
  createLanguage({ code: 'gl', name: 'Galician', nativeName: 'Galego', experimental: true }),
  createLanguage({ code: 'es', name: 'Spanish', nativeName: 'Español' }),
];
