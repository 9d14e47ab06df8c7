import type { organization as english } from '../en/organization';

export const organization: typeof english = {
  errors: {},
};
