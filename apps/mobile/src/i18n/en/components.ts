export const components = {
  errors: {},
};
