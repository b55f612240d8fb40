const {formatter} = require('@lingui/format-json');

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
  // Metro and Jest read JSON as it is.
  format: formatter({style: 'lingui', origins: false}),
};
