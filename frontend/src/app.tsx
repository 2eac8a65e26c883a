import type { ReactElement } from 'react';
import { appRoutes } from './app-routes';
import { AppFrame } from './components/app-frame';
import { InboxBell } from './features/inbox/inbox-bell';
import { Navigator } from './navigation/navigator';

export function App(): ReactElement {
  return (
    <AppFrame>
      <Navigator
        stage="inCircle"
        start="Home"
        routes={appRoutes}
        bell={<InboxBell />}
        isLaunch
        onReady={() => {}}
      />
    </AppFrame>
  );
}
