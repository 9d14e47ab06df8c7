import type { healthcare as english } from '../en/healthcare';

export const healthcare: typeof english = {
  errors: {},
};
