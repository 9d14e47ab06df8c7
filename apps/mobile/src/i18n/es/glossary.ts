import type { glossary as english } from '../en/glossary';

export const glossary: typeof english = {
  title: 'Glosario',
  intro: 'Los términos que añadas se traducen siempre a tu manera, en texto, voz y documentos.',
  emptyTitle: 'Aún no hay términos',
  emptyMessage:
    'Añade nombres, productos o palabras técnicas y Tolka los traducirá siempre a tu manera.',
  add: 'Añadir un término',
  edit: 'Editar término',
  termLabel: 'Término en {{language, lowercase}}',
  translationLabel: 'Traducción al {{language, lowercase}}',
  translationHint: 'Se usa tal como la escribas.',
  termRequired: 'Escribe la palabra o la frase.',
  translationRequired: 'Escribe cómo debe traducirse.',
  saved: 'Término guardado',
  deleteLabel: 'Eliminar {{term}}',
  deleteTitle: '¿Eliminar «{{term}}»?',
  deleteMessage: 'Tolka volverá a usar su traducción habitual.',
  deleted: 'Término eliminado',
  errors: {
    duplicate_term: 'Ese término ya está en tu glosario para estos idiomas.',
    glossary_full: 'Tu glosario está lleno. Elimina un término para añadir otro.',
  },
};
