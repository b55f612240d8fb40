import AsyncStorage from '@react-native-async-storage/async-storage';

async function launch(...tags: string[]) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  jest.doMock('expo-localization', () => ({
    getLocales: () => tags.map(tag => ({languageCode: tag.slice(0, 2), regionCode: tag.slice(3)})),
  }));
  const {languageRestored, chooseLanguage} = require('./language');
  await languageRestored;
  return {chooseLanguage, sample: () => require('src/helpers/tokens').tokenCount(12_000)};
}

beforeEach(() => AsyncStorage.clear());

test.each([
  [['en-US'], '12,000 tokens'],
  [['es-MX'], '12,000 fichas'],
  [['es-CL', 'en-US'], '12.000 fichas'],
  [['pt-US', 'es-US'], '12,000 fichas'],
  [['vi-US'], '12,000 tokens'],
])('a phone set to %j reads %j, with no screen open', async (tags, words) => {
  expect((await launch(...tags)).sample()).toBe(words);
});

test("a chosen language outlasts a restart, until the phone's is chosen again", async () => {
  await (await launch('en-US')).chooseLanguage('es');
  const app = await launch('en-US');
  expect(app.sample()).toBe('12,000 fichas');
  await app.chooseLanguage(null);
  expect(app.sample()).toBe('12,000 tokens');
});

test('plurals work in an engine that has no Intl.PluralRules, as Hermes has none', async () => {
  const {PluralRules} = Intl;
  Object.assign(Intl, {PluralRules: undefined});
  try {
    expect((await launch('es-US')).sample()).toBe('12,000 fichas');
    expect(require('src/helpers/tokens').tokenCount(1)).toBe('1 ficha');
  } finally {
    Object.assign(Intl, {PluralRules});
  }
});
