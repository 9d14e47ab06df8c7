export const healthcare = {
  errors: {},
};
