/** Runs for as long as the app does, signed in or not. */
export function useAlarms(): void {}
