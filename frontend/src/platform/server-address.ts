import Constants from 'expo-constants';

// In development the server runs beside the bundler, on its default port.
const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');

export const serverAddress: string = (
  process.env.EXPO_PUBLIC_API_URL ?? `http://${bundlerHost ?? 'localhost'}:3000`
).replace(/\/+$/, '');
