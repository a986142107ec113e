// Does Metro's part, so that classes become styles as they do on a phone.
require('react-native-css-interop/dist/runtime/components');
require('react-native-css-interop/dist/runtime/native/styles').injectData(
  JSON.parse(process.env.FOLDS_TEST_STYLES)
);
