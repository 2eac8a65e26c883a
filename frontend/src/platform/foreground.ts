import { AppState } from 'react-native';
import type { Watch } from './capabilities';

/** On the web this follows the tab's visibility. */
export const watchForeground: Watch = (listener) => {
  // The system also starts the app unseen, for background tasks.
  listener(AppState.currentState === 'active');
  const subscription = AppState.addEventListener('change', (state) =>
    listener(state === 'active'),
  );
  return () => subscription?.remove();
};
