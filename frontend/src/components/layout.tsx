import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { sharedStyle, space } from '../theme';

type Props = ViewProps & { gap?: number };

export function Column({
  gap = space.gap,
  style,
  ...props
}: Props): ReactElement {
  return <View style={[sharedStyle('gap', gap), style]} {...props} />;
}

/** Side by side. With `wrap`, what doesn't fit moves to the next line. */
export function Row({
  gap = space.gap,
  wrap,
  style,
  ...props
}: Props & { wrap?: boolean }): ReactElement {
  return (
    <View
      style={[styles.row, wrap && styles.wrap, sharedStyle('gap', gap), style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
