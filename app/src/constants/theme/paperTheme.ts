import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';

export interface AppTheme extends MD3Theme {
  palette: Palette;
  /** The face for chart characters and classics; undefined until it has loaded. */
  serifFamily: string | undefined;
}

export function buildTheme(dark: boolean, serifFamily?: string): AppTheme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  const palette = dark ? DARK_PALETTE : LIGHT_PALETTE;
  const { card } = palette;
  return {
    ...base,
    palette,
    serifFamily,
    colors: {
      ...base.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.primarySoft,
      onPrimaryContainer: palette.primary,
      secondaryContainer: palette.primarySoft,
      onSecondaryContainer: palette.primary,
      background: palette.ground,
      onBackground: palette.text,
      surface: card,
      onSurface: palette.text,
      surfaceVariant: palette.fill,
      onSurfaceVariant: palette.muted,
      outline: palette.outline,
      outlineVariant: palette.border,
      error: palette.danger,
      backdrop: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export const useAppTheme = (): AppTheme => useTheme<AppTheme>();
