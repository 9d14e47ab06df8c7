import type { home as english } from '../en/home';

export const home: typeof english = {
  tab: 'Inicio',
  tabWithBadge_one: '{{label}}, 1 novedad',
  tabWithBadge_other: '{{label}}, {{count, number}} novedades',
  balance: 'Saldo: {{tokens}}',
  settings: 'Ajustes',
  typeToTranslate: 'Escribe para traducir',
  speak: 'Habla para traducir',
  recent: 'Recientes',
  seeAll: 'Ver todo',
};
