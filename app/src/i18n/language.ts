import {i18n} from '@lingui/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {getLocales} from 'expo-localization';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

import {warn} from 'src/helpers/warn';

import {type Language, activateLanguage, isLanguage} from '.';
import {declareLanguage} from './declareLanguage';

/** Kept outside the store, which sign-out empties: the sign-in screens need it too. */
const STORAGE_KEY = 'jobsite.language';

let chosen: Language | null = null;

/** Null while the app follows the phone. */
export const chosenLanguage = (): Language | null => chosen;

function apply(): void {
  const locales = getLocales();
  const preferred = locales.map(locale => locale.languageCode).find(isLanguage);
  activateLanguage(chosen ?? preferred ?? 'en', locales[0].regionCode);
  declareLanguage(i18n.locale);
}

export async function chooseLanguage(language: Language | null): Promise<void> {
  await (language
    ? AsyncStorage.setItem(STORAGE_KEY, language)
    : AsyncStorage.removeItem(STORAGE_KEY));
  chosen = language;
  apply();
}

async function restore(): Promise<void> {
  const saved = await AsyncStorage.getItem(STORAGE_KEY).catch(warn);
  chosen = isLanguage(saved) ? saved : null;
  apply();
  // Android leaves the app running when the phone's language changes.
  AppState.addEventListener('change', apply);
}

/** Screens and notifications wait for this, so that none starts out in the wrong language. */
export const languageRestored: Promise<void> = restore();

const onChange = (listener: () => void): (() => void) => i18n.on('change', listener);

export const useLocale = (): string => useSyncExternalStore(onChange, () => i18n.locale);
