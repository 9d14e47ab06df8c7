export const calls = {
  errors: {},
};
