/** A phone has no page whose language to declare. */
export function declareLanguage(_locale: string): void {}
