// A browser runs worklets as they are. The copy of each that a phone's UI thread needs would add 700 KB there.
const WEB_WORKLETS = { plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] };

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: isWeb ? [WEB_WORKLETS, ['babel-preset-expo', { reanimated: false }]] : ['babel-preset-expo'],
    // English stays in the bundle, so text that the catalogue lacks never shows as an id.
    plugins: [['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }]],
  };
};
