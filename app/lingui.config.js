module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'es'],
  catalogs: [{path: '<rootDir>/src/i18n/{locale}', include: ['<rootDir>/src']}],
};
