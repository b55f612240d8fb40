const {formatter} = require('@lingui/format-json');

// Metro and Jest read JSON as it is.
const json = formatter({style: 'lingui'});

/** The rest would only swell the app, and Prettier would lay its lists out another way. */
const wordsOnly = catalogue =>
  Object.fromEntries(
    Object.entries(catalogue).map(([id, {message, context, translation}]) => [
      id,
      {message, context, translation},
    ]),
  );

module.exports = {
  sourceLocale: 'en',
  // English stays in the code, so it has no catalogue.
  locales: ['es'],
  catalogs: [
    {
      path: '<rootDir>/src/i18n/{locale}',
      include: ['<rootDir>/src'],
      exclude: ['**/*.test.*', '**/testing/**'],
    },
  ],
  format: {...json, serialize: (catalogue, file) => json.serialize(wordsOnly(catalogue), file)},
};
