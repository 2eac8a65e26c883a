// No screen uses a gesture in the browser, so the library stays out of its download.
export { View as GestureRoot } from 'react-native';
