/** Short facts side by side, without those that do not apply. */
export const listFacts = (...facts: (string | false | null | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');
