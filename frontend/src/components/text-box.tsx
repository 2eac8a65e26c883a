import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View, type TextInput as PlainInput } from 'react-native';
import {
  TextInput,
  ThemeProvider,
  type TextInputProps,
} from 'react-native-paper';
import { minTarget, space, useColors } from '../theme';
import { paperTheme } from '../theme/paper-theme';

export type TextBoxProps = Omit<TextInputProps, 'label' | 'theme' | 'ref'> & {
  /** For screen readers; a field shows its label above the box. */
  label: string;
  trailing?: ReactNode;
  ref?: Ref<PlainInput>;
};

/** The underlined box of every text field, also for a search outside any form. */
export function TextBox({
  label,
  trailing,
  ...props
}: TextBoxProps): ReactElement {
  const colors = useColors();
  return (
    <View>
      <ThemeProvider theme={paperTheme(colors)}>
        <TextInput
          dense
          aria-label={label}
          aria-invalid={props.error}
          style={[styles.box, { backgroundColor: colors.field }]}
          contentStyle={[
            styles.text,
            props.multiline && styles.tall,
            Boolean(trailing) && styles.clearOfTrailing,
          ]}
          {...props}
        />
      </ThemeProvider>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.inset },
  text: { minHeight: minTarget },
  tall: { minHeight: 104, paddingTop: 10 },
  clearOfTrailing: { paddingRight: minTarget },
  trailing: { position: 'absolute', right: 0, bottom: 0 },
});
