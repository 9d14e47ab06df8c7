export const glossary = {
  title: 'Glossary',
  intro: 'Terms you add here are always translated your way, in text, speech and documents.',
  emptyTitle: 'No terms yet',
  emptyMessage:
    'Add names, products or specialist words, and Tolka will always translate them your way.',
  add: 'Add a term',
  edit: 'Edit term',
  termLabel: 'Term in {{language}}',
  translationLabel: 'Translation in {{language}}',
  translationHint: 'It’s used exactly as you write it.',
  termRequired: 'Enter the word or phrase.',
  translationRequired: 'Enter how it should be translated.',
  saved: 'Term saved',
  deleteLabel: 'Delete {{term}}',
  deleteTitle: 'Delete “{{term}}”?',
  deleteMessage: 'Tolka will go back to its usual translation.',
  deleted: 'Term deleted',
  errors: {
    duplicate_term: 'That term is already in your glossary for these languages.',
    glossary_full: 'Your glossary is full. Delete a term to add another.',
  },
};
