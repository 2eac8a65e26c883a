import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { minTarget, space, useColors } from '../theme';
import type { DateTimeBoxProps } from './date-time-box';

export function DateTimeBox({
  mode,
  label,
  onChange,
  ...input
}: DateTimeBoxProps): ReactElement {
  const colors = useColors();
  const scheme = useColorScheme();
  return (
    <input
      {...input}
      type={mode}
      aria-label={label}
      onChange={(event) => onChange(event.target.value)}
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: minTarget,
        padding: `0 ${space.inset}px`,
        border: 0,
        borderBottom: `1px solid ${colors.outline}`,
        borderRadius: '4px 4px 0 0',
        background: colors.field,
        color: colors.text,
        colorScheme: scheme === 'dark' ? 'dark' : 'light',
        font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
      }}
    />
  );
}
