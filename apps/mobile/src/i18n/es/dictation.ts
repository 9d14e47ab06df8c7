import type { dictation as english } from '../en/dictation';

export const dictation: typeof english = {
  errors: {},
};
