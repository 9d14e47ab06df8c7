import type { Dictation } from '../dictation';
import NativeDictation from '../specs/NativeDictation';

export const phoneDictation: Dictation | null = NativeDictation ?? null;
