/** expo-localization would also load each locale's number formats, which delays the first screen. */
export function listLanguages(): string[] {
  return navigator.languages.map((languageTag) => languageTag.replace(/-.*/, ''));
}
