export const home = {
  tab: 'Home',
  tabWithBadge_one: '{{label}}, 1 new item',
  tabWithBadge_other: '{{label}}, {{count, number}} new items',
  balance: 'Balance: {{tokens}}',
  settings: 'Settings',
  typeToTranslate: 'Type to translate',
  speak: 'Speak to translate',
  recent: 'Recent',
  seeAll: 'See all',
};
