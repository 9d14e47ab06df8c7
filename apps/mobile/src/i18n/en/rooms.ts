export const rooms = {
  errors: {},
};
