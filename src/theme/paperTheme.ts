import {MD3DarkTheme, MD3LightTheme, type MD3Theme} from 'react-native-paper';
import {darkColors, lightColors, type Colors} from './colors';

/** Replaces every colour of `base`, so that none of Paper's defaults shows. */
function createPaperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.chartFill,
      onPrimaryContainer: colors.text,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.segmentTrack,
      onSecondaryContainer: colors.text,
      tertiary: colors.minutes,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.segmentTrack,
      onTertiaryContainer: colors.text,
      background: colors.surface,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.divider,
      onSurfaceDisabled: colors.textSecondary,
      inverseSurface: colors.text,
      inverseOnSurface: colors.surface,
      inversePrimary: colors.chartFill,
      error: colors.error,
      errorContainer: colors.errorSurface,
      onErrorContainer: colors.error,
      outline: colors.outline,
      outlineVariant: colors.divider,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export const lightPaperTheme = createPaperTheme(MD3LightTheme, lightColors);
export const darkPaperTheme = createPaperTheme(MD3DarkTheme, darkColors);
