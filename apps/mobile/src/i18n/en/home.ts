export const home = {
  tab: 'Home',
  balance: 'Balance: {{tokens}}',
  settings: 'Settings',
  typeToTranslate: 'Type to translate',
  speak: 'Speak to translate',
  recent: 'Recent',
  seeAll: 'See all',
};
