import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  useController,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { space, useColors } from '../../theme';
import { Icon } from '../icon';
import { Column, Row } from '../layout';
import { Text } from '../text';
import type { AppForm } from './use-app-form';

export type FieldProps<Values extends FieldValues> = {
  form: AppForm<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
};

/** Binds a control to the form. With `FieldFrame`, it makes a field of a new kind. */
export function useField<Values extends FieldValues>({
  form,
  name,
}: Pick<FieldProps<Values>, 'form' | 'name'>): ControllerRenderProps<Values> & {
  error?: string;
} {
  const { field, fieldState } = useController({ control: form.control, name });
  const { shownFields } = form;

  useEffect(() => {
    const names = shownFields.current;
    names.add(name);
    return () => void names.delete(name);
  }, [name, shownFields]);

  return { ...field, error: fieldState.error?.message };
}

type FrameProps = {
  label?: string;
  hint?: string;
  error?: string;
  counter?: string;
  children?: ReactNode;
};

export function FieldFrame({
  label,
  hint,
  error,
  counter,
  children,
}: FrameProps): ReactElement {
  const colors = useColors();

  useEffect(() => {
    if (error)
      AccessibilityInfo.announceForAccessibility(`${label ?? ''} ${error}`);
  }, [label, error]);

  return (
    <Column gap={space.tight}>
      {label ? (
        <Text variant="secondary" style={styles.label}>
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Row role="alert" gap={space.tight}>
          <Icon icon={CircleAlert} color={colors.danger} size={16} />
          <Text variant="secondary" color="danger">
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
      {counter ? (
        <Text variant="secondary" style={styles.counter}>
          {counter}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { fontWeight: '600' },
  counter: { textAlign: 'right' },
});
