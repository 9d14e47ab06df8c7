import type { KeepAwake } from '../../src/native/keepAwake';

/** The preview leaves the computer's display settings alone. */
export const previewKeepAwake: KeepAwake = { setEnabled: () => undefined };
