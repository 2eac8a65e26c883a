import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { GestureRoot } from '../platform/gesture-root';
import { ColorsContext, usePhoneColors } from '../theme';
import { paperTheme } from '../theme/library-themes';
import { ConfirmProvider } from './confirm';
import { SnackbarProvider } from './snackbar';

/** What every screen stands on: theme, safe areas, dialogs, and room for the keyboard. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const colors = usePhoneColors();
  const theme = useMemo(() => paperTheme(colors), [colors]);
  return (
    <ColorsContext value={colors}>
      <GestureRoot style={{ flex: 1, backgroundColor: colors.page }}>
        <SafeAreaProvider>
          <PaperProvider theme={theme}>
            <StatusBar style="auto" />
            <ConfirmProvider>
              <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
                <SnackbarProvider>{children}</SnackbarProvider>
              </KeyboardAvoidingView>
            </ConfirmProvider>
          </PaperProvider>
        </SafeAreaProvider>
      </GestureRoot>
    </ColorsContext>
  );
}
