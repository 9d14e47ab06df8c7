import type { languages as english } from '../en/languages';

export const languages: typeof english = {
  from: 'Traducir de',
  to: 'Traducir a',
  swap: 'Intercambiar idiomas',
  pair: '{{source}} → {{target}}',
  detect: 'Detectar',
  detectTitle: 'Detectar idioma',
  detectHint: 'Para texto, fotos y documentos',
  search: 'Buscar idiomas',
  experimental: 'Experimental',
  notApproved: 'Sin aprobar',
  noMatchTitle: 'No se encontró el idioma',
  noMatchMessage: 'Prueba con su nombre en español o en el propio idioma.',
  section: { recent: 'Recientes', all: 'Idiomas', textOnly: 'Solo texto escrito' },
  capability: { speechIn: 'Voz', speechOut: 'Lectura en voz alta', camera: 'Cámara' },
};
