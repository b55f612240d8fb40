/** Screen readers pick their voice by this, and browsers whether to offer a translation. */
export function declareLanguage(locale: string): void {
  document.documentElement.lang = locale;
}
