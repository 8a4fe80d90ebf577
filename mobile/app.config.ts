import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'ch.oblo.app';
const PRIMARY_COLOR = '#00696F';
const BACKGROUND_COLORS = { light: '#FFFFFF', dark: '#091517' };

const PHOTO_USAGE_TEXTS = {
  de: 'Oblo hängt das Foto, das Sie auswählen, an Ihre Störungsmeldung an.',
  fr: 'Oblo joint la photo que vous choisissez à votre signalement de panne.',
  it: 'Oblo allega la foto che sceglie alla Sua segnalazione di guasto.',
  en: 'Oblo attaches the photo that you choose to your problem report.',
};

/** Returns OBLO_API_URL. Only a development build may go without it: it reaches the dev server on Metro's host. */
function readApiUrl(): string | undefined {
  const apiUrl = process.env.OBLO_API_URL;
  if (process.env.NODE_ENV === 'production' && !/^https:\/\/[^/\s]+/.test(apiUrl ?? '')) {
    throw new Error(
      `A release build needs OBLO_API_URL to be the server's https:// URL, got "${apiUrl ?? ''}".`,
    );
  }
  return apiUrl;
}

export default (): ExpoConfig => ({
  name: 'Oblo',
  slug: 'oblo',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { apiUrl: readApiUrl(), devServerPort: process.env.PORT ?? '8080' },
  locales: Object.fromEntries(
    Object.entries(PHOTO_USAGE_TEXTS).map(([language, text]) => [
      language,
      { ios: { NSPhotoLibraryUsageDescription: text } },
    ]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png', tinted: './assets/icon-tinted.png' },
    config: { usesNonExemptEncryption: false },
    // Lets a finished timer break through a Focus mode.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Plain HTTP only on the local network, where the dev server is.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    // expo-notifications does not declare it, and without it a timer can ring an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Declared by the project template or by a library, and used by no feature.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    [
      'expo-image-picker',
      { photosPermission: PHOTO_USAGE_TEXTS.en, cameraPermission: false, microphonePermission: false },
    ],
    ['expo-localization', { supportedLocales: Object.keys(PHOTO_USAGE_TEXTS) }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: PRIMARY_COLOR, defaultChannel: 'bookings' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: './assets/splash-dark.png', backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
  ],
});
