import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { darkColors, type Colors } from './colors';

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
