import type { ReactElement } from 'react';
import { AppFrame } from './components/app-frame';
import { Stages } from './stages';
import { StoreProvider, type Client } from './store';
import { appClient } from './sync/app-client';

export function App({
  client = appClient(),
}: {
  client?: Client;
}): ReactElement {
  return (
    <StoreProvider client={client}>
      <AppFrame>
        <Stages />
      </AppFrame>
    </StoreProvider>
  );
}
