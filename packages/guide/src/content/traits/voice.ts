import type { Line } from '../line';

/** The three answers to "am I like this?". Each must also suit someone who says that they are. */
export type TraitVoice = Record<'name' | 'yes' | 'partly' | 'no' | 'scene' | 'question', Line>;
