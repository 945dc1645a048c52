module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // English stays in the bundle, so text that the catalogue lacks never shows as an id.
    plugins: [['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }]],
  };
};
