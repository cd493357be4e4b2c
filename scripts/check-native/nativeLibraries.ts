/**
 * Every library with native code, and the name of its codegen specification;
 * null if it does not use React Native's codegen.
 */
export const NATIVE_LIBRARIES: Record<string, string | null> = {
  '@notifee/react-native': null,
  '@react-native-community/datetimepicker': 'RNDateTimePickerCGen',
  '@react-native-documents/picker': 'rndocumentpickerCGen',
  'react-native-blob-util': 'ReactNativeBlobUtilSpec',
  'react-native-gesture-handler': 'rngesturehandler_codegen',
  'react-native-get-random-values': 'RNGetRandomValuesSpec',
  'react-native-haptic-feedback': 'RNHapticFeedbackSpec',
  'react-native-html-to-pdf': 'HtmlToPdfSpec',
  'react-native-keyboard-controller': 'RNKC',
  'react-native-localize': 'RNLocalizeSpec',
  'react-native-nitro-modules': 'NitroModulesSpec',
  'react-native-nitro-sqlite': null,
  'react-native-reanimated': 'rnreanimated',
  'react-native-safe-area-context': 'safeareacontext',
  'react-native-screens': 'rnscreens',
  'react-native-share': 'RNShareSpec',
  'react-native-svg': 'rnsvg',
  'react-native-worklets': 'rnworklets',
};
