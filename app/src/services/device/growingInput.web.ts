import type { TextInputProps, TextStyle } from 'react-native';

const STYLE = { fieldSizing: 'content', outlineStyle: 'solid', outlineWidth: 0 } as TextStyle;

/** In a browser Enter sends, unless Shift is held or it is choosing a candidate in a Chinese input method. */
export const growingInput = (onEnter: () => void): TextInputProps => ({
  multiline: true,
  style: STYLE,
  onKeyPress(event) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as unknown as KeyboardEvent;
    // Safari ends the composition before this event, and marks it only by the code 229.
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === 229) return;
    event.preventDefault();
    onEnter();
  },
});
