module.exports = {
  presets: ['babel-preset-expo'],
  // English stays in the code, so it needs no catalogue.
  plugins: [['@lingui/babel-plugin-lingui-macro', {stripMessageField: false}]],
};
