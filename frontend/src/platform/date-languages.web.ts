// Browsers know every language.
export function loadDateLanguage(): void {}
