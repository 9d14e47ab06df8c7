export const dictation = {
  errors: {},
};
