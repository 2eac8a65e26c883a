import { weakMapMemoize } from '@reduxjs/toolkit';
import { DefaultTheme as base, type MD3Theme } from 'react-native-paper';
import { darkColors, type Colors } from './colors';

// Importing Paper's own dark theme would bring all of Paper into the bundle.
export const paperTheme = weakMapMemoize((colors: Colors): MD3Theme => ({
  ...base,
  dark: colors === darkColors,
  colors: {
    ...base.colors,
    primary: colors.accent,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondary,
    onSurfaceDisabled: colors.secondary,
    error: colors.danger,
  },
}));
