// Expo compiles only this file, so the tokens that it imports need a loader.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withEntitlementsPlist,
} from 'expo/config-plugins';

import { version } from './package.json';
import { palettes } from './src/theme/tokens';

const { light, dark } = palettes;
const appId = process.env.FOLDS_APP_ID ?? 'app.folds.mobile';
/** Only a development build may reach a server over plain HTTP, such as one on a laptop. */
const isDevelopmentBuild = process.env.FOLDS_BUILD === 'development';

const config: ExpoConfig = {
  name: 'Folds',
  slug: 'folds',
  description: 'Lend things inside small private groups.',
  version,
  scheme: 'folds',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: isDevelopmentBuild,
        NSAllowsLocalNetworking: isDevelopmentBuild,
      },
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-icon.png',
      monochromeImage: './src/assets/adaptive-icon.png',
      backgroundColor: light.primary,
    },
  },
  web: { output: 'single', favicon: './src/assets/favicon.png', themeColor: light.primary },
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: process.env.FOLDS_SERVER_URL },
  plugins: [
    [
      'expo-build-properties',
      {
        ios: { enableSceneSupport: true },
        android: { usesCleartextTraffic: isDevelopmentBuild },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Folds uses the camera for the photos that you choose to take.',
        photosPermission: 'Folds uses only the photos that you pick.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './src/assets/notification-icon.png', color: light.primary }],
    'expo-background-task',
    [
      'expo-splash-screen',
      {
        image: './src/assets/logo.png',
        imageWidth: 112,
        backgroundColor: light.page,
        dark: { backgroundColor: dark.page },
      },
    ],
  ],
};

/** Android's date dialog and text cursor are teal unless the theme has an accent colour. */
function withAccent(base: ExpoConfig): ExpoConfig {
  const { Colors, Styles } = AndroidConfig;
  const name = 'colorAccent';
  const byDay = withAndroidColors(base, (mod) => {
    Colors.assignColorValue(mod.modResults, { name, value: light.brand });
    return mod;
  });
  const byNight = withAndroidColorsNight(byDay, (mod) => {
    Colors.assignColorValue(mod.modResults, { name, value: dark.brand });
    return mod;
  });
  return withAndroidStyles(byNight, (mod) => {
    const parent = Styles.getAppThemeGroup();
    Styles.assignStylesValue(mod.modResults, { add: true, parent, name, value: `@color/${name}` });
    return mod;
  });
}

// expo-notifications adds Apple's push entitlement, which alerts raised on the device do not need.
export default withEntitlementsPlist(withAccent(config), (mod) => {
  delete mod.modResults['aps-environment'];
  return mod;
});
