import { fonts } from '../../src/theme/tokens.js';
import { APP_GROUP, APP_ID, WIDGET_NAME } from '../identifiers.js';
import { SYSTEM_STRINGS } from './strings.js';
import { withAndroidShortcuts } from './withAndroidShortcuts.js';
import { withIosGlance } from './withIosGlance.js';

const iosWidget = {
  name: WIDGET_NAME,
  // Keys of ios/swift/Localizable.xcstrings.
  displayName: 'Duel',
  description: 'Pick the winner between two games.',
  ios: { supportedFamilies: ['systemMedium', 'systemLarge'], contentMarginsDisabled: true },
};

const androidWidget = {
  name: WIDGET_NAME,
  label: '@string/widget_name',
  description: '@string/widget_summary',
  minWidth: '250dp',
  minHeight: '110dp',
  targetCellWidth: 4,
  targetCellHeight: 3,
  resizeMode: 'horizontal|vertical',
};

/** `file` turns a path inside mobile/ into one from the project being built. */
export function pluginsFor({ file, ground, accent }) {
  return [
    [
      'expo-splash-screen',
      { image: file('assets/splash-icon.png'), imageWidth: 180, backgroundColor: ground },
    ],
    // An app built with the iOS 27 SDK does not launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: Object.keys(SYSTEM_STRINGS) }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-speech-recognition',
    withIosGlance,
    withAndroidShortcuts,
    ['expo-notifications', { icon: file('assets/notification-icon.png'), color: accent }],
    [
      'expo-widgets',
      { bundleIdentifier: `${APP_ID}.widget`, groupIdentifier: APP_GROUP, widgets: [iosWidget] },
    ],
    [
      'react-native-android-widget',
      { fonts: [file(`assets/fonts/${fonts.semibold}.ttf`)], widgets: [androidWidget] },
    ],
  ];
}
