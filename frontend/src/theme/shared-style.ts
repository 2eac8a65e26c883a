import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/** One style for all who use a value. In a browser that is a class, which costs less than an inline style. */
export const sharedStyle = weakMapMemoize(
  (
    name: 'color' | 'backgroundColor' | 'gap',
    value: string | number,
  ): TextStyle & ViewStyle =>
    StyleSheet.create({ style: { [name]: value } }).style,
);
