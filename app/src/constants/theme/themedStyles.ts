import { StyleSheet } from 'react-native';
import type { Palette } from './palettes';
import { useAppTheme } from './paperTheme';

/** Makes a hook for a style sheet that is built once per palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  return function useThemedStyles() {
    const { palette } = useAppTheme();
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
}
