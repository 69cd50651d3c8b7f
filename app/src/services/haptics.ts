export type Haptic = 'key' | 'success' | 'warning' | 'error';

/** Does nothing on a phone that has no motor, or has it switched off. */
export type PlayHaptic = (haptic: Haptic) => void;
