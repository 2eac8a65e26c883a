import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, useColors } from '../theme';
import { Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';

type Action = { label: string; onPress: () => void };
type ShowSnackbar = (message: string, action?: Action) => void;

const SnackbarContext = createContext<ShowSnackbar>(() => {});

/** `snackbar('Saved')`, or with an action such as Undo. */
export function useSnackbar(): ShowSnackbar {
  return useContext(SnackbarContext);
}

/** Unlike Paper's snackbar, taps on the message pass through to whatever it covers. */
export function SnackbarProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const [shown, setShown] = useState<{ message: string; action?: Action }>();
  const show = useCallback<ShowSnackbar>(
    (message, action) => setShown({ message, action }),
    [],
  );

  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.message);
    const timer = setTimeout(
      () => setShown(undefined),
      shown.action ? 10_000 : 5_000,
    );
    return () => clearTimeout(timer);
  }, [shown]);

  function act(): void {
    setShown(undefined);
    shown?.action?.onPress();
  }

  return (
    <SnackbarContext value={show}>
      {children}
      <View role="status" style={[styles.place, { bottom: bottom + 76 }]}>
        {shown && (
          <Row style={[styles.bar, { backgroundColor: colors.text }]}>
            <View style={styles.message}>
              <Text color="page">{shown.message}</Text>
            </View>
            {shown.action && (
              <Tappable onPress={act}>
                <Text variant="strong" color="accentTint">
                  {shown.action.label}
                </Text>
              </Tappable>
            )}
          </Row>
        )}
      </View>
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.edge,
    right: space.edge,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 520,
    paddingHorizontal: 16,
    borderRadius: radius.panel,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingVertical: space.inset, pointerEvents: 'none' },
});
