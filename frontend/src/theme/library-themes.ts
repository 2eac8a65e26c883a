import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { DefaultTheme as base, type MD3Theme } from 'react-native-paper';
import { darkColors, type Colors } from './colors';

// Importing Paper's own dark theme would bring all of Paper into the bundle.
export function paperTheme(colors: Colors): MD3Theme {
  return {
    ...base,
    dark: colors === darkColors,
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.onAccentTint,
      secondaryContainer: colors.accentTint,
      onSecondaryContainer: colors.onAccentTint,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.page,
      onSurface: colors.text,
      surfaceVariant: colors.panel,
      onSurfaceVariant: colors.secondary,
      surfaceDisabled: colors.panel,
      onSurfaceDisabled: colors.secondary,
      inverseSurface: colors.text,
      inverseOnSurface: colors.page,
      inversePrimary: colors.accentTint,
      error: colors.danger,
      outline: colors.outline,
      outlineVariant: colors.divider,
    },
  };
}

export function navigationTheme(colors: Colors): Theme {
  return {
    ...(colors === darkColors ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.page,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
  };
}
