// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import {type I18n, type Messages, i18n, setupI18n} from '@lingui/core';
import {compileMessage} from '@lingui/message-utils/compileMessage';

import spanish from './es.json';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own words, for someone who cannot read the other. */
export const LANGUAGE_NAMES: Record<Language, string> = {en: 'English', es: 'Español'};

export const isLanguage = (code: unknown): code is Language => LANGUAGES.includes(code as Language);

const MESSAGES: Record<Language, Messages> = {
  en: {},
  es: Object.fromEntries(
    Object.entries<{translation: string}>(spanish).map(([id, {translation}]) => [id, translation]),
  ),
};

/** The region decides how numbers and times are written: "1,000" in Texas, "1.000" in Chile. */
export function activateLanguage(language: Language, region?: string | null): void {
  const locale = region ? `${language}-${region}` : language;
  if (locale !== i18n.locale) i18n.loadAndActivate({locale, messages: MESSAGES[language]});
}

export const activeLanguage = (): Language => i18n.locale.slice(0, 2) as Language;

/** For words that do not follow the user's language, as on a poster that carries both. */
export const translatorFor = (language: Language): I18n =>
  setupI18n({locale: language, messages: MESSAGES}).setMessagesCompiler(compileMessage);

i18n.setMessagesCompiler(compileMessage);
activateLanguage('en');
