export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  trigger(effect: HapticEffect): void;
}
