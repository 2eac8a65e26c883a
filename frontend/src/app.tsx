import type { ReactElement } from 'react';
import { PaperProvider, Text } from 'react-native-paper';

export function App(): ReactElement {
  return (
    <PaperProvider>
      <Text>Family Care</Text>
    </PaperProvider>
  );
}
