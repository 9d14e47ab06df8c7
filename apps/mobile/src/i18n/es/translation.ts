import type { translation as english } from '../en/translation';

export const translation: typeof english = {
  errors: {},
};
