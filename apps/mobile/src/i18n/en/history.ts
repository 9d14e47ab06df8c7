export const history = {
  errors: {},
};
