// A closed tab runs nothing.

export function defineBackgroundFetch(): void {}

export async function startBackgroundFetch(): Promise<void> {}
