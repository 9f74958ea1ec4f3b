/** The native configuration. docs/phone.md lists the environment variables that it reads. */
import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID || 'app.kwispel';
const BACKGROUND_COLOR = '#FAF3E6';

const USAGE_DESCRIPTIONS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Kwispel uses your location to show dog-friendly places nearby, and to check that you are there when you confirm one.',
    NSCameraUsageDescription: 'Kwispel uses the camera so that you can add a photo to a place.',
    NSPhotoLibraryUsageDescription: 'Kwispel adds the photos that you choose to a place.',
  },
  nl: {
    NSLocationWhenInUseUsageDescription:
      'Kwispel gebruikt je locatie om hondvriendelijke plekken in de buurt te tonen, en om te controleren of je er bent als je een plek bevestigt.',
    NSCameraUsageDescription:
      'Kwispel gebruikt de camera zodat je een foto van een plek kunt maken.',
    NSPhotoLibraryUsageDescription: 'Kwispel voegt de foto’s die je kiest toe aan een plek.',
  },
  fr: {
    NSLocationWhenInUseUsageDescription:
      'Kwispel utilise votre position pour afficher les lieux ouverts aux chiens autour de vous, et pour vérifier que vous êtes sur place quand vous en confirmez un.',
    NSCameraUsageDescription:
      'Kwispel utilise l’appareil photo pour vous permettre de photographier un lieu.',
    NSPhotoLibraryUsageDescription: 'Kwispel ajoute à un lieu les photos que vous choisissez.',
  },
};

const apiUrl = process.env.API_URL;

// Both platforms verify app links over HTTPS only.
const appLinkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

const config: ExpoConfig = {
  name: 'Kwispel',
  slug: 'kwispel',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  scheme: 'kwispel',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: {
    en: { ios: USAGE_DESCRIPTIONS.en },
    nl: { ios: USAGE_DESCRIPTIONS.nl },
    fr: { ios: USAGE_DESCRIPTIONS.fr },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    associatedDomains: appLinkHosts.flatMap((host) => [
      `applinks:${host}`,
      `webcredentials:${host}`,
    ]),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // Google's sign-in returns to this scheme. On iOS, Expo adds the bundle identifier by itself.
    scheme: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // The system's photo picker needs no access to storage.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: appLinkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [
        { scheme: 'https', host, pathPrefix: '/p/' },
        { scheme: 'https', host, path: '/sign-in' },
      ],
    })),
  },
  plugins: [
    'expo-apple-authentication',
    [
      'expo-image-picker',
      {
        cameraPermission: USAGE_DESCRIPTIONS.en.NSCameraUsageDescription,
        photosPermission: USAGE_DESCRIPTIONS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(USAGE_DESCRIPTIONS) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: USAGE_DESCRIPTIONS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 140, backgroundColor: BACKGROUND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
  ],
  extra: { apiUrl },
};

export default config;
