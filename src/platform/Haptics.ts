export type HapticEffect = 'press' | 'success' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
