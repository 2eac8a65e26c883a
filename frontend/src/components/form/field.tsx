import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  useController,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { space, useColors } from '../../theme';
import { Icon } from '../icon';
import { Row } from '../layout';
import { useReveal } from '../scroller';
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
  /** The `ref` of a field with no text box, by which a refused form scrolls to it. */
  ref?: Ref<{ focus: () => void }>;
};

export function FieldFrame({
  label,
  hint,
  error,
  counter,
  children,
  ref,
}: FrameProps): ReactElement {
  const colors = useColors();
  const frame = useRef<View>(null);
  const reveal = useReveal();
  useImperativeHandle(ref, () => ({ focus: () => reveal(frame.current) }), [
    reveal,
  ]);

  useEffect(() => {
    if (error)
      AccessibilityInfo.announceForAccessibility(`${label ?? ''} ${error}`);
  }, [label, error]);

  return (
    <View ref={frame} style={styles.frame}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.tight },
  label: { fontWeight: '600' },
  counter: { textAlign: 'right' },
});
