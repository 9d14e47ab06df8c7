export const translation = {
  errors: {},
};
