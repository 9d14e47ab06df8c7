export const organization = {
  errors: {},
};
