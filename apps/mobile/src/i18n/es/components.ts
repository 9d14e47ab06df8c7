import type { components as english } from '../en/components';

export const components: typeof english = {
  errors: {},
};
