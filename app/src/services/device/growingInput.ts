import type { TextInputProps } from 'react-native';

/** Props for an input that grows with its text. On a phone, Return starts a new line and only the button sends. */
export const growingInput: (onEnter: () => void) => TextInputProps = () => ({ multiline: true });
